import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../features/navigation/StackHeader';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme/metrics';
import { LEGAL_DOCUMENTS } from './legal-documents';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenContent hasBottomInset>
        <Card style={{ gap: spacing.lg }}>
          {sections.map(({ heading, text }) => (
            <View key={heading} style={{ gap: spacing.xs }}>
              <Text role="heading" variant="heading">
                {heading}
              </Text>
              <Text color="muted">{text}</Text>
            </View>
          ))}
        </Card>
      </ScreenContent>
    </Screen>
  );
}
