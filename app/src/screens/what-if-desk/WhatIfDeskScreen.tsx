import { useStore } from 'jotai';
import { useMemo, type ReactElement } from 'react';

import { ScreenContent } from '../../components/layout/Screen';
import { useModel } from '../../features/model/model-context';
import { ModelBanner, ModelScreen } from '../../features/model/ModelScreen';
import { ModelSubtitle } from '../../features/model/ModelSubtitle';
import type { ScreenProps } from '../../routes';
import type { PriceTarget } from '../../state/model/target';
import { AdvisorFooter } from './AdvisorFooter';
import { ScenarioCard } from './ScenarioCard';
import { StructureCards } from './StructureCards';
import { createThesisAtoms } from './thesis-atoms';
import { ThesisForm } from './ThesisForm';

export function WhatIfDeskScreen({ route: { params } }: ScreenProps<'WhatIfDesk'>): ReactElement {
  return (
    <ModelScreen
      symbol={params.symbol}
      initialHorizonDays={params.horizonDays}
      feature="whatIfDesk"
      title="What-If Desk"
      subtitle={<ModelSubtitle />}
    >
      <WhatIfDesk target={params.target} />
    </ModelScreen>
  );
}

function WhatIfDesk({ target }: { target?: PriceTarget }): ReactElement {
  const model = useModel();
  const store = useStore();
  const atoms = useMemo(
    () => createThesisAtoms(model, store.get(model.distributionAtom), target),
    [model, store, target],
  );

  return (
    <>
      <ScreenContent>
        <ModelBanner />
        <ThesisForm atoms={atoms} />
        <ScenarioCard atoms={atoms} />
        <StructureCards atoms={atoms} />
      </ScreenContent>
      <AdvisorFooter atoms={atoms} />
    </>
  );
}
