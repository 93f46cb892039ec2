import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/controls/TextField';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { resolvePromptAtom } from '../../state/prompt/resolve-prompt';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { describePromptRefusal } from './prompt-messages';

/** Relative moves stay within the target limits at any price. */
const EXAMPLES = ['SPY down 3% next month', 'Nvidia up 5% in two weeks', 'Corn next week'];

interface PromptFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function PromptForm({ text, onChangeText, onClose }: PromptFormProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const resolvePrompt = useSetAtom(resolvePromptAtom);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);

  const cancelPrompt = useCallback(() => {
    abortController.current?.abort();
    setIsPending(false);
  }, []);
  // A late result must not navigate away from another screen.
  useFocusEffect(useCallback(() => cancelPrompt, [cancelPrompt]));

  function changeText(nextText: string): void {
    cancelPrompt();
    setErrorMessage(null);
    onChangeText(nextText);
  }

  async function submitPrompt(promptText: string): Promise<void> {
    changeText(promptText);
    const controller = new AbortController();
    abortController.current = controller;
    setIsPending(true);

    const resolution = await resolvePrompt(promptText.trim(), controller.signal);
    if (controller.signal.aborted) return;
    setIsPending(false);
    if (resolution.status !== 'resolved') {
      setErrorMessage(describePromptRefusal(resolution));
      return;
    }
    const { symbol, horizonDays, target, interpretation } = resolution;
    Keyboard.dismiss();
    onClose();
    navigation.navigate('Analysis', { symbol, horizonDays, target, interpretation });
  }

  return (
    <Card style={styles.card}>
      <TextField
        label="Your question"
        isLabelHidden
        placeholder="Symbol, price and time span"
        icon={MessageSquareText}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="go"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitPrompt(text)}
        errorMessage={errorMessage}
        accessory={
          <IconButton
            icon={ArrowRight}
            label="Ask"
            color="accent"
            isDisabled={isPending || text.trim() === ''}
            onPress={() => submitPrompt(text)}
          />
        }
      />
      {isPending ? (
        <Row>
          <ActivityIndicator color={colors.accent} />
          <Text variant="detail" style={styles.flexible}>
            Reading your question…
          </Text>
          <Button variant="text" label="Cancel" onPress={cancelPrompt} />
        </Row>
      ) : (
        <>
          <Row isWrapping>
            {EXAMPLES.map((example) => (
              <Chip key={example} label={example} onPress={() => submitPrompt(example)} />
            ))}
          </Row>
          <Row gap="base">
            <Text variant="caption" color="muted" style={styles.flexible}>
              Type, or dictate with the keyboard’s microphone. The text goes to an AI model.
            </Text>
            <Button variant="text" label="Close" onPress={onClose} />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  flexible: { flex: 1 },
});
