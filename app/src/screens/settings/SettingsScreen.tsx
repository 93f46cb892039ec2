import { useAtomValue, useSetAtom } from 'jotai';
import FileText from 'lucide-react-native/icons/file-text';
import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { StackHeader } from '../../features/navigation/StackHeader';
import type { ScreenProps } from '../../routes';
import { themePreferenceAtom, updateSettingsAtom } from '../../state/settings/settings';
import { ModelSettings } from './ModelSettings';
import { SubscriptionSettings } from './SubscriptionSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const theme = useAtomValue(themePreferenceAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenContent hasBottomInset>
        <SectionTitle title="Model" />
        <ModelSettings />
        <SectionTitle title="Theme" />
        <Card>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </Card>
        <SectionTitle title="Subscription" />
        <SubscriptionSettings />
        <SectionTitle title="About" />
        <Card isList>
          <ListRow
            icon={TriangleAlert}
            title="Risk disclaimer"
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <Divider />
          <ListRow
            icon={Shield}
            title="Privacy"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <Divider />
          <ListRow
            icon={FileText}
            title="Terms"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
        </Card>
      </ScreenContent>
    </Screen>
  );
}
