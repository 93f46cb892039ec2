import type { ReactElement } from 'react';

import { calculateBand, type Distribution } from '../../engine/probability/distribution';
import { formatPriceRange } from '../../format/numbers';
import { TermRow } from '../glossary/TermRow';

export function BandRows({ distribution }: { distribution: Distribution }): ReactElement {
  return (
    <>
      <TermRow
        term="sigma"
        label="Expected move · 68%"
        value={formatPriceRange(calculateBand(distribution, 1))}
      />
      <TermRow
        term="sigma"
        label="Wide move · 95%"
        value={formatPriceRange(calculateBand(distribution, 2))}
      />
    </>
  );
}
