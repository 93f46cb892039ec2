import { useNavigation } from '@react-navigation/native';

import { useProGate } from '../../features/gate/use-pro-gate';

export function useOpenSymbol(): (symbol: string) => void {
  const navigation = useNavigation();
  const runWithAccess = useProGate();
  return (symbol) => runWithAccess({ symbol }, () => navigation.navigate('Analysis', { symbol }));
}
