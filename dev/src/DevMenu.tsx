import { Button } from '@corridor/app/src/components/controls/Button';
import { Field } from '@corridor/app/src/components/controls/Field';
import { SegmentedControl } from '@corridor/app/src/components/controls/SegmentedControl';
import { Text } from '@corridor/app/src/components/display/Text';
import { Row } from '@corridor/app/src/components/layout/Row';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Switch } from 'react-native';

import type { DevServices } from './dev-services';

const PURCHASE_OPTIONS = [
  { value: 'purchased', label: 'Grant' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Refuse' },
] as const;

async function resetApp(): Promise<void> {
  await AsyncStorage.clear();
  await reloadAppAsync();
}

export function DevMenu({
  services: { billing, offlineSwitch },
}: {
  services: DevServices;
}): ReactElement {
  const store = useSyncExternalStore(billing.subscribeToChanges, billing.getState);
  const [isOffline, setIsOffline] = useState(offlineSwitch.isOffline);

  return (
    <>
      <SwitchRow
        label="Pro"
        value={store.isPro}
        onChange={(isPro) => billing.setState({ isPro })}
      />
      <SwitchRow
        label="Purchase to restore"
        value={store.hasRestorablePurchase}
        onChange={(hasRestorablePurchase) => billing.setState({ hasRestorablePurchase })}
      />
      <SwitchRow
        label="Store unreachable"
        value={!store.isReachable}
        onChange={(isUnreachable) => billing.setState({ isReachable: !isUnreachable })}
      />
      <SwitchRow
        label="Offline"
        value={isOffline}
        onChange={(value) => {
          offlineSwitch.setOffline(value);
          setIsOffline(value);
        }}
      />
      <Field label="Next purchase">
        <SegmentedControl
          label="Next purchase"
          options={PURCHASE_OPTIONS}
          value={store.purchaseStatus}
          onChange={(purchaseStatus) => billing.setState({ purchaseStatus })}
        />
      </Field>
      <Button variant="destructive" label="Reset the app" onPress={resetApp} />
    </>
  );
}

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row isSpread style={{ minHeight: 32 }}>
      <Text>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}
