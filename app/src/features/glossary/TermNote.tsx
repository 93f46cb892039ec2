import { useSetAtom } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { GlossaryTerm } from './glossary';
import { explainTermAtom } from './glossary-atoms';

/** A caption that opens the explanation of a term. */
export function TermNote({ term, text }: { term: GlossaryTerm; text: string }): ReactElement {
  const explainTerm = useSetAtom(explainTermAtom);
  return (
    <Touchable
      label={text}
      hint="Opens an explanation"
      onPress={() => explainTerm(term)}
      style={styles.note}
    >
      <Text variant="caption" color="muted" align="center">
        {text}
      </Text>
      <Icon icon={Info} size={13} />
    </Touchable>
  );
}

export function BoundaryNote(): ReactElement {
  return <TermNote term="boundaries" text="Model odds: 90% each, 80% for both" />;
}

const styles = StyleSheet.create({
  note: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
