import { useSetAtom, useStore, type Getter } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/controls/FieldError';
import { TextField } from '../../components/controls/TextField';
import { Text } from '../../components/display/Text';
import { Sheet } from '../../components/layout/Sheet';
import { formatCount } from '../../format/numbers';
import { triggerHaptic } from '../../platform/haptics';
import { createSetup, type SetupStructure } from '../../state/setups/create-setup';
import { setups } from '../../state/setups/setups';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../../state/toast';
import { MAX_NOTE_LENGTH, type Setup } from '../../storage/setups';
import { useModel } from '../model/model-context';
import { describeStructure } from './setup-display';
import { StalePriceBanner } from './StalePriceBanner';

interface SaveSetupButtonProps {
  /** Called on each press. */
  getStructure: (get: Getter) => SetupStructure;
  label?: string;
  variant?: 'primary' | 'secondary';
  isDisabled?: boolean;
}

/**
 * Takes the snapshot when pressed, so a later quote does not change what is saved. The snapshot
 * has its id from the start, so a repeated save overwrites the same record.
 */
export function SaveSetupButton({
  getStructure,
  label = 'Save setup',
  variant = 'primary',
  isDisabled,
}: SaveSetupButtonProps): ReactElement {
  const model = useModel();
  const store = useStore();
  const showToast = useSetAtom(toastAtom);
  const saveSetup = useSetAtom(setups.saveAtom);
  const [snapshot, setSnapshot] = useState<Setup | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The note outlives the sheet, so closing it by accident loses nothing.
  const [note, setNote] = useState('');
  const [writeStatus, setWriteStatus] = useState<'idle' | 'saved' | 'failed'>('idle');
  const noteLength = note.trim().length;
  const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;

  function openSheet(): void {
    setSnapshot(createSetup(store.get, model, getStructure(store.get)));
    if (writeStatus === 'saved') setNote('');
    setWriteStatus('idle');
    setIsSheetVisible(true);
  }

  async function submitSetup(setup: Setup): Promise<void> {
    try {
      await saveSetup({ ...setup, note: note.trim() });
    } catch {
      setWriteStatus('failed');
      return;
    }
    setWriteStatus('saved');
    setIsSheetVisible(false);
    triggerHaptic('success');
    showToast({ message: 'Setup saved. Find it in the Saved tab.' });
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel="Save setup"
        icon={Bookmark}
        variant={variant}
        isFlexible
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      {snapshot && (
        <Sheet
          title="Save setup"
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        >
          <Text color="muted">
            {snapshot.symbol} · {describeStructure(snapshot)} ·{' '}
            {formatCount(snapshot.horizonDays, 'day')}
          </Text>
          <StalePriceBanner setup={snapshot} />
          <TextField
            label="Note (optional)"
            placeholder="Why this setup?"
            multiline
            value={note}
            onChangeText={setNote}
            errorMessage={isNoteTooLong ? `Keep the note to ${MAX_NOTE_LENGTH} characters.` : null}
          />
          <Text variant="figureSmall" color={isNoteTooLong ? 'loss' : 'muted'} align="right">
            {noteLength} / {MAX_NOTE_LENGTH}
          </Text>
          {writeStatus === 'failed' && <FieldError message={WRITE_FAILURE_MESSAGE} />}
          <Button label="Save" isDisabled={isNoteTooLong} onPress={() => submitSetup(snapshot)} />
        </Sheet>
      )}
    </>
  );
}
