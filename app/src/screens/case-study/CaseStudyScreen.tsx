import { useAtomValue, useSetAtom } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { HeldPill } from '../../components/display/HeldPill';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import type { PriceRange } from '../../engine/probability/distribution';
import { formatCasePeriod } from '../../features/case-studies/case-study-display';
import { CaseStudyFigures } from '../../features/case-studies/CaseStudyFigures';
import { BoundaryNote } from '../../features/glossary/TermNote';
import { StackHeader } from '../../features/navigation/StackHeader';
import { formatFullDate } from '../../format/dates';
import { formatChangePercent, formatCount, formatPriceRange } from '../../format/numbers';
import type { ScreenProps } from '../../routes';
import { caseStudies, deleteCaseStudyAtom } from '../../state/case-studies/case-studies';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../../state/toast';

export function CaseStudyScreen({ route, navigation }: ScreenProps<'CaseStudy'>): ReactElement {
  const { caseStudy } = route.params;
  const isStored = useAtomValue(caseStudies.listAtom).some(({ id }) => id === caseStudy.id);
  const saveCaseStudy = useSetAtom(caseStudies.saveAtom);
  const deleteCaseStudy = useSetAtom(deleteCaseStudyAtom);
  const showToast = useSetAtom(toastAtom);
  const loadCaseStudies = useSetAtom(caseStudies.loadAtom);
  useEffect(() => void loadCaseStudies(), [loadCaseStudies]);
  const changePercent = (caseStudy.settlePrice / caseStudy.startPrice - 1) * 100;

  async function saveOpenedCaseStudy(): Promise<void> {
    const message = await saveCaseStudy(caseStudy).then(
      () => 'Added to your backtests',
      () => WRITE_FAILURE_MESSAGE,
    );
    showToast({ message });
  }

  async function deleteOpenedCaseStudy(): Promise<void> {
    if ((await deleteCaseStudy(caseStudy)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={`${caseStudy.symbol} case study`}
        subtitle={formatCasePeriod(caseStudy)}
      />
      <ScreenContent hasBottomInset>
        <Card>
          <View accessible>
            <Text
              variant="figureHero"

              maxFontSizeMultiplier={1.5}
            >
              {formatChangePercent(changePercent)}
            </Text>
            <Text variant="caption" color="muted">
              over {formatCount(caseStudy.horizonDays, 'day')}
            </Text>
          </View>
          <CaseStudyFigures caseStudy={caseStudy} chartHeight={220} />
        </Card>
        <Card>
          <BandOutcome
            label="68% band"
            band={{ low: caseStudy.band68Low, high: caseStudy.band68High }}
            isHeld={caseStudy.held68}
          />
          <Divider />
          <BandOutcome
            label="90% boundaries"
            band={{ low: caseStudy.band90Low, high: caseStudy.band90High }}
            isHeld={caseStudy.held90}
          />
          <Divider />
          <BoundaryNote />
        </Card>
        <Text variant="caption" color="muted" align="center">
          The forecast uses only closes up to {formatFullDate(caseStudy.startDate)}. Prices are
          adjusted for splits.
        </Text>
        {isStored ? (
          <Button
            key="delete"
            variant="destructive"
            icon={Trash2}
            label="Delete case study"
            onPress={deleteOpenedCaseStudy}
          />
        ) : (
          <Button
            key="save"
            icon={Bookmark}
            label="Keep in my backtests"
            onPress={saveOpenedCaseStudy}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

interface BandOutcomeProps {
  label: string;
  band: PriceRange;
  isHeld: boolean;
}

function BandOutcome({ label, band, isHeld }: BandOutcomeProps): ReactElement {
  const range = formatPriceRange(band);
  const outcome = isHeld ? 'Held' : 'Missed';
  return (
    <Row isSpread isWrapping accessible aria-label={`${label}: ${range}, ${outcome}`}>
      <View>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="figure">{range}</Text>
      </View>
      <HeldPill label={outcome} isHeld={isHeld} />
    </Row>
  );
}
