import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';

import { SettlementBar } from '../../components/charts/SettlementBar';
import { DeletableCard } from '../../components/controls/DeletableCard';
import { RecordHeading } from '../../components/display/RecordHeading';
import {
  describeHeldFlags,
  formatCasePeriod,
} from '../../features/case-studies/case-study-display';
import { CaseStudyFigures } from '../../features/case-studies/CaseStudyFigures';
import { HeldFlags } from '../../features/case-studies/HeldFlags';
import { formatCount } from '../../format/numbers';
import { deleteCaseStudyAtom } from '../../state/case-studies/case-studies';
import type { CaseStudy } from '../../storage/case-studies';

export const CaseStudyCard = memo(function CaseStudyCard({
  caseStudy,
}: {
  caseStudy: CaseStudy;
}): ReactElement {
  const navigation = useNavigation();
  const deleteCaseStudy = useSetAtom(deleteCaseStudyAtom);
  const { id, symbol, isSample } = caseStudy;
  const period = formatCasePeriod(caseStudy);

  return (
    <DeletableCard
      recordId={id}
      label={`${symbol} ${isSample ? 'sample' : 'backtest'}, ${period}, ${describeHeldFlags(caseStudy)}`}
      onPress={() => navigation.navigate('CaseStudy', { caseStudy })}
      onDelete={() => deleteCaseStudy(caseStudy)}
    >
      <RecordHeading
        symbol={symbol}
        description={formatCount(caseStudy.horizonDays, 'day')}
        caption={period}
        accessory={<HeldFlags caseStudy={caseStudy} />}
      />
      {isSample ? (
        <SettlementBar
          innerBand={{ low: caseStudy.band68Low, high: caseStudy.band68High }}
          outerBand={{ low: caseStudy.band90Low, high: caseStudy.band90High }}
          startPrice={caseStudy.startPrice}
          settlement={{ price: caseStudy.settlePrice, isHeld: caseStudy.held90 }}
        />
      ) : (
        <CaseStudyFigures caseStudy={caseStudy} chartHeight={130} />
      )}
    </DeletableCard>
  );
});
