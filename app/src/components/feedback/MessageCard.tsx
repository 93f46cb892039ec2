import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

export interface MessageCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that cannot be shown, and says what to do next. */
export function MessageCard({ icon, title, message, action }: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon icon={icon} size={32} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="muted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.lg },
  text: { gap: spacing.xs, alignSelf: 'stretch' },
});
