import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Pill } from './Pill';

export function HeldPill({ label, isHeld }: { label: string; isHeld: boolean }): ReactElement {
  return <Pill label={label} tone={isHeld ? 'gain' : 'loss'} icon={isHeld ? Check : X} />;
}
