import { atom, useAtomValue, useStore } from 'jotai';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getApiErrorKind } from '../../api/api-error';
import type { AdviceRequest } from '../../api/generated/types.gen';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { ScreenFooter } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { useModel } from '../../features/model/model-context';
import { adaptersAtom } from '../../state/adapters';
import { spacing } from '../../theme/metrics';
import { AdviceList, type AdviceState } from './AdviceList';
import { listScenarioLevels, type ThesisAtoms } from './thesis-atoms';

export function AdvisorFooter({ atoms }: { atoms: ThesisAtoms }): ReactElement {
  const store = useStore();
  const { symbol, horizonDaysAtom, hv30Atom } = useModel();
  const isThesisValid = useAtomValue(
    useMemo(() => atom((get) => get(atoms.thesisAtom).isValid), [atoms]),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The key ties advice to its request, so advice for another thesis is never shown.
  const [advice, setAdvice] = useState<{ requestKey: string; state: AdviceState } | null>(null);

  async function askAdvisor(): Promise<void> {
    const thesis = store.get(atoms.thesisAtom);
    if (!thesis.isValid) return;
    const request: AdviceRequest = {
      symbol,
      scenario: thesis.scenario.type,
      levels: listScenarioLevels(thesis.scenario),
      days: store.get(horizonDaysAtom),
      hv30: store.get(hv30Atom),
    };
    const requestKey = JSON.stringify(request);
    Keyboard.dismiss();
    setIsSheetVisible(true);
    if (advice?.requestKey === requestKey && advice.state.status !== 'failed') return;

    setAdvice({ requestKey, state: { status: 'pending' } });
    const state = await store
      .get(adaptersAtom)
      .api.getAdvice(request)
      .then(
        ({ structures }): AdviceState => ({ status: 'received', structures }),
        (error: unknown): AdviceState => ({ status: 'failed', kind: getApiErrorKind(error) }),
      );
    setAdvice((current) => (current?.requestKey === requestKey ? { requestKey, state } : current));
  }

  return (
    <>
      <ScreenFooter>
        <Button
          label="Ask advisor"
          icon={MessageSquareText}
          isDisabled={!isThesisValid}
          onPress={askAdvisor}
        />
        <Text variant="micro" color="muted" align="center" style={{ marginTop: spacing.sm }}>
          Sends this scenario to an AI model.
        </Text>
      </ScreenFooter>
      <Sheet title="Advisor" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {advice && <AdviceList state={advice.state} atoms={atoms} />}
      </Sheet>
    </>
  );
}
