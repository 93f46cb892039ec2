import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../components/controls/Button';
import { MessageCard } from '../components/feedback/MessageCard';
import { Screen, ScreenContent } from '../components/layout/Screen';

/** A `screenLayout` that confines a render error to its screen. */
export function renderWithErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}

function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenContent contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <MessageCard
          icon={TriangleAlert}
          title="This screen hit a problem"
          message="Your saved setups and case studies are safe."
          action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
        />
        {navigation.canGoBack() && (
          <Button variant="text" label="Go back" onPress={navigation.goBack} />
        )}
      </ScreenContent>
    </Screen>
  );
}
