import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { StatRow } from '../../components/display/StatRow';
import { Card } from '../../components/layout/Card';
import { formatDecimal } from '../../format/numbers';
import { setupSummaryAtom } from '../../state/setups/setups';

export function SetupSummary(): ReactElement | null {
  const { settledCount, heldCount, expectedHeldCount } = useAtomValue(setupSummaryAtom);
  if (settledCount === 0) return null;
  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Settled', value: formatDecimal(settledCount, 0) },
          { label: 'Held', value: formatDecimal(heldCount, 0), color: 'accent' },
          { label: 'Model expected', value: formatDecimal(expectedHeldCount, 1) },
        ]}
      />
    </Card>
  );
}
