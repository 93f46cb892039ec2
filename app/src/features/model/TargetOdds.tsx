import type { ReactElement } from 'react';

import { Odds } from '../../components/display/Odds';
import { Row } from '../../components/layout/Row';
import type { Distribution } from '../../engine/probability/distribution';
import type { PriceTarget } from '../../state/model/target';
import { describeTargetOdds } from './target-display';

interface TargetOddsProps {
  target: PriceTarget;
  distribution: Distribution;
}

export function TargetOdds({ target, distribution }: TargetOddsProps): ReactElement {
  const [odds, complementOdds] = describeTargetOdds(target, distribution);
  return (
    <Row isSpread align="flex-end">
      <Odds {...odds} isLeading />
      <Odds {...complementOdds} />
    </Row>
  );
}
