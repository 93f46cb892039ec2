import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { useProGate } from '../../features/gate/use-pro-gate';
import { useModel } from '../../features/model/model-context';
import { isProAtom } from '../../state/entitlement/entitlement';
import type { PriceTarget } from '../../state/model/target';

export function DeskLinks({ target }: { target?: PriceTarget }): ReactElement {
  const navigation = useNavigation();
  const store = useStore();
  const runWithAccess = useProGate();
  const { symbol, horizonDaysAtom } = useModel();
  const badge = useAtomValue(isProAtom) ? undefined : ({ label: 'PRO', tone: 'pro' } as const);

  function openStrategyDesk(): void {
    navigation.navigate('StrategyDesk', { symbol, horizonDays: store.get(horizonDaysAtom) });
  }

  function openWhatIfDesk(): void {
    navigation.navigate('WhatIfDesk', { symbol, horizonDays: store.get(horizonDaysAtom), target });
  }

  return (
    <Card isList>
      <ListRow
        icon={ShieldCheck}
        title="Strategy Desk"
        description="90% levels and credit spreads"
        badge={badge}
        onPress={() => runWithAccess({ feature: 'strategyDesk' }, openStrategyDesk)}
      />
      <Divider />
      <ListRow
        icon={FlaskConical}
        title="What-If Desk"
        description="Test a forecast, compare Greeks"
        badge={badge}
        onPress={() => runWithAccess({ feature: 'whatIfDesk' }, openWhatIfDesk)}
      />
    </Card>
  );
}
