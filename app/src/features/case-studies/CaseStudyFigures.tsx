import type { ReactElement } from 'react';

import { ConeChart } from '../../components/charts/ConeChart';
import { StatRow } from '../../components/display/StatRow';
import { formatPrice, formatVolatility } from '../../format/numbers';
import type { CaseStudy } from '../../storage/case-studies';

interface CaseStudyFiguresProps {
  caseStudy: CaseStudy;
  chartHeight: number;
}

export function CaseStudyFigures({ caseStudy, chartHeight }: CaseStudyFiguresProps): ReactElement {
  return (
    <>
      <ConeChart backtest={caseStudy} height={chartHeight} />
      <StatRow
        stats={[
          { label: 'Start', value: formatPrice(caseStudy.startPrice) },
          { label: 'HV30', value: formatVolatility(caseStudy.hv30AtStart) },
          { label: 'Settled', value: formatPrice(caseStudy.settlePrice) },
        ]}
      />
    </>
  );
}
