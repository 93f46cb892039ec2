import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Logo } from '../../components/display/Logo';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { spacing } from '../../theme/metrics';

export function TabHeader({
  title,
  accessory,
}: {
  title: string;
  accessory?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Logo />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {accessory}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: spacing.base, paddingRight: spacing.sm },
  title: { flex: 1 },
});
