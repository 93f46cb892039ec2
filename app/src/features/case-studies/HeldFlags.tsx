import type { ReactElement } from 'react';

import { HeldPill } from '../../components/display/HeldPill';
import { Row } from '../../components/layout/Row';
import type { CaseStudy } from '../../storage/case-studies';
import { describeHeldFlags } from './case-study-display';

export function HeldFlags({ caseStudy }: { caseStudy: CaseStudy }): ReactElement {
  return (
    <Row gap="xs" accessible aria-label={describeHeldFlags(caseStudy)}>
      <HeldPill label="68%" isHeld={caseStudy.held68} />
      <HeldPill label="90%" isHeld={caseStudy.held90} />
    </Row>
  );
}
