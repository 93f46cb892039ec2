import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { HeldPill } from '../../components/display/HeldPill';
import { Pill } from '../../components/display/Pill';
import { todayAtom } from '../../state/device';
import type { Setup } from '../../storage/setups';
import { describeSetupStatus } from './setup-display';

export function SetupStatusPill({ setup }: { setup: Setup }): ReactElement {
  const label = describeSetupStatus(setup, useAtomValue(todayAtom));
  return setup.outcome ? (
    <HeldPill label={label} isHeld={setup.outcome.held} />
  ) : (
    <Pill label={label} tone="accent" />
  );
}
