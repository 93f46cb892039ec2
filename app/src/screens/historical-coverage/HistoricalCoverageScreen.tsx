import { useState, type ReactElement } from 'react';

import { DaysSlider } from '../../components/controls/DaysSlider';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { CoverageCard } from '../../features/coverage/CoverageCard';
import { AccessGuard } from '../../features/gate/AccessGuard';
import { StackHeader } from '../../features/navigation/StackHeader';
import type { ScreenProps } from '../../routes';

export function HistoricalCoverageScreen({
  route,
}: ScreenProps<'HistoricalCoverage'>): ReactElement {
  const { symbol } = route.params;
  const [horizonDays, setHorizonDays] = useState(route.params.horizonDays);
  return (
    <Screen>
      <StackHeader title={symbol} subtitle="How the model held on past closes" />
      <AccessGuard request={{ symbol }}>
        <ScreenContent hasBottomInset>
          <CoverageCard symbol={symbol} horizonDays={horizonDays}>
            <DaysSlider
              days={horizonDays}
              onChange={setHorizonDays}
              caption="Length of each window"
            />
          </CoverageCard>
        </ScreenContent>
      </AccessGuard>
    </Screen>
  );
}
