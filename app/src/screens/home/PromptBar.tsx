import { useAtomValue } from 'jotai';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FIELD_BOX_STYLE } from '../../components/controls/field-box';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { useProGate } from '../../features/gate/use-pro-gate';
import { hasAccessAtom } from '../../state/entitlement/gate';
import { useColors } from '../../theme/theme-context';
import { useCompactLayout } from '../../theme/use-compact-layout';
import { PromptForm } from './PromptForm';

const ACCESS_REQUEST = { feature: 'prompt' } as const;

/** A bar that expands into the prompt form. */
export function PromptBar(): ReactElement {
  const colors = useColors();
  const isCompact = useCompactLayout();
  const runWithAccess = useProGate();
  const hasAccess = useAtomValue(hasAccessAtom)(ACCESS_REQUEST);
  const [isExpanded, setIsExpanded] = useState(false);
  const [text, setText] = useState('');

  if (isExpanded && hasAccess) {
    return <PromptForm text={text} onChangeText={setText} onClose={() => setIsExpanded(false)} />;
  }
  return (
    <Touchable
      label={hasAccess ? 'Ask a question' : 'Ask a question, needs Pro'}
      onPress={() => runWithAccess(ACCESS_REQUEST, () => setIsExpanded(true))}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon icon={MessageSquareText} color="accent" size={18} />
      <Text color="muted" numberOfLines={1} style={styles.placeholder}>
        {isCompact ? 'Ask a question' : 'Ask: “SPY down 2% by Friday”'}
      </Text>
      {!hasAccess && <Pill label="PRO" tone="pro" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: FIELD_BOX_STYLE,
  placeholder: { flex: 1 },
});
