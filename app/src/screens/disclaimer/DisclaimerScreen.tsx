import type { ReactElement } from 'react';

import { Card } from '../../components/layout/Card';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../features/navigation/StackHeader';
import { DisclaimerPoints } from './DisclaimerPoints';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Risk disclaimer" />
      <ScreenContent hasBottomInset>
        <Card>
          <DisclaimerPoints />
        </Card>
      </ScreenContent>
    </Screen>
  );
}
