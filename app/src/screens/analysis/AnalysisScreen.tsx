import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useMemo, type ReactElement } from 'react';

import { ScrubCurve } from '../../components/charts/ScrubCurve';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { ScreenContent, ScreenFooter } from '../../components/layout/Screen';
import { CoverageLine } from '../../features/coverage/CoverageLine';
import { BandRows } from '../../features/model/BandRows';
import { HorizonControl } from '../../features/model/HorizonControl';
import { useModel } from '../../features/model/model-context';
import { ModelBanner, ModelScreen } from '../../features/model/ModelScreen';
import { createTargetHighlight } from '../../features/model/target-display';
import { SaveSetupButton } from '../../features/setups/SaveSetupButton';
import type { RootStackParams, ScreenProps } from '../../routes';
import type { PriceTarget } from '../../state/model/target';
import { addRecentSymbolAtom } from '../../state/settings/settings';
import { createTargetStructure } from '../../state/setups/create-setup';
import { BriefingButton } from './BriefingButton';
import { DeskLinks } from './DeskLinks';
import { QuietMarketBanner } from './QuietMarketBanner';
import { QuotePrice } from './QuotePrice';
import { ShareButton } from './ShareButton';
import { TargetCard } from './TargetCard';
import { VolatilityBadge } from './VolatilityBadge';

export function AnalysisScreen({ route: { params } }: ScreenProps<'Analysis'>): ReactElement {
  return (
    <ModelScreen
      symbol={params.symbol}
      initialHorizonDays={params.horizonDays}
      title={params.symbol}

      headerAccessory={<VolatilityBadge />}
    >
      <Analysis {...params} />
    </ModelScreen>
  );
}

function Analysis(params: RootStackParams['Analysis']): ReactElement {
  const { symbol, target } = params;
  const addRecentSymbol = useSetAtom(addRecentSymbolAtom);
  useEffect(() => void addRecentSymbol(symbol), [addRecentSymbol, symbol]);

  return (
    <>
      <ScreenContent>
        <ModelBanner />
        <QuotePrice />
        <TargetCard {...params} />
        <Card>
          <Curve target={target} />
          <Divider />
          <HorizonControl />
        </Card>
        <QuietMarketBanner />
        <Card isList>
          <Bands />
          <Divider />
          <CoverageLine countKey="inside68Count" />
        </Card>
        <DeskLinks target={target} />
      </ScreenContent>
      <ScreenFooter>
        <Row>
          <SaveSetupButton
            label="Save"
            variant="secondary"
            getStructure={() => createTargetStructure(target)}
          />
          <ShareButton target={target} />
          <BriefingButton />
        </Row>
      </ScreenFooter>
    </>
  );
}

function Curve({ target }: { target?: PriceTarget }): ReactElement {
  const distribution = useAtomValue(useModel().distributionAtom);
  const highlight = useMemo(() => target && createTargetHighlight(target), [target]);
  return <ScrubCurve distribution={distribution} highlight={highlight} />;
}

function Bands(): ReactElement {
  return <BandRows distribution={useAtomValue(useModel().distributionAtom)} />;
}
