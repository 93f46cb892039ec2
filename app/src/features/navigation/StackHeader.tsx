import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { spacing } from '../../theme/metrics';

interface StackHeaderProps {
  title: string;
  /** Text, or a component that renders text. */
  subtitle?: ReactNode;
  accessory?: ReactNode;
}

export function StackHeader({ title, subtitle, accessory }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        color="text"
        size={26}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant={subtitle ? 'heading' : 'title'} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: spacing.xs, paddingRight: spacing.base },
  titles: { flex: 1, paddingVertical: spacing.xs },
});
