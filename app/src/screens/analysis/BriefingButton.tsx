import { useAtomValue, useStore } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/layout/Sheet';
import { useProGate } from '../../features/gate/use-pro-gate';
import { useModel } from '../../features/model/model-context';
import { createBriefing, type Briefing } from '../../format/briefing';
import { hasAccessAtom } from '../../state/entitlement/gate';
import { createFreshnessAtoms } from '../../state/market-data/freshness';
import { createSymbolQuery } from '../../state/market-data/market-status';
import { getSymbolName } from '../../state/market-data/presets';
import { BriefingPlayer } from './BriefingPlayer';

const ACCESS_REQUEST = { feature: 'briefing' } as const;

export function BriefingButton(): ReactElement {
  const store = useStore();
  const runWithAccess = useProGate();
  const hasAccess = useAtomValue(hasAccessAtom)(ACCESS_REQUEST);
  const { symbol, distributionAtom, hv30Atom } = useModel();
  const [briefing, setBriefing] = useState<Briefing | null>(null);

  function openBriefing(): void {
    const { staleSinceAtom } = createFreshnessAtoms(createSymbolQuery(symbol));
    setBriefing(
      createBriefing({
        symbol,
        name: getSymbolName(symbol),
        distribution: { ...store.get(distributionAtom), volatility: store.get(hv30Atom) },
        isStale: store.get(staleSinceAtom) !== null,
      }),
    );
  }

  return (
    <>
      <Button
        label="Briefing"
        accessibilityLabel="Speak briefing"
        icon={hasAccess ? Volume2 : Lock}
        variant="secondary"
        isFlexible
        onPress={() => runWithAccess(ACCESS_REQUEST, openBriefing)}
      />
      {briefing && (
        <Sheet title="Briefing" isVisible onClose={() => setBriefing(null)}>
          <BriefingPlayer briefing={briefing} />
        </Sheet>
      )}
    </>
  );
}
