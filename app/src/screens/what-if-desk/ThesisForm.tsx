import { useAtom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../components/controls/FieldError';
import { NumberField } from '../../components/controls/NumberField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Row } from '../../components/layout/Row';
import { LEVEL_NAMES, type ThesisAtoms } from './thesis-atoms';

const TYPE_OPTIONS = [
  { value: 'aboveResistance', label: 'Above resistance' },
  { value: 'belowSupport', label: 'Below support' },
  { value: 'inRange', label: 'In range' },
] as const;

const LEVEL_LABELS = { support: 'Support', resistance: 'Resistance' };
const RANGE_LABELS = { support: 'Low', resistance: 'High' };

export function ThesisForm({ atoms }: { atoms: ThesisAtoms }): ReactElement {
  const [type, setType] = useAtom(atoms.typeAtom);
  const [texts, setTexts] = useAtom(atoms.textsAtom);
  const error = useAtomValue(
    useMemo(
      () => selectAtom(atoms.thesisAtom, (thesis) => (thesis.isValid ? null : thesis)),
      [atoms],
    ),
  );
  const labels = type === 'inRange' ? RANGE_LABELS : LEVEL_LABELS;

  return (
    <>
      <SegmentedControl label="Scenario" options={TYPE_OPTIONS} value={type} onChange={setType} />
      <Row gap="md" align="flex-start">
        {LEVEL_NAMES[type].map((name) => (
          <View key={name} style={{ flex: 1 }}>
            <NumberField
              label={labels[name]}
              prefix="$"
              value={texts[name]}
              onChangeText={(text) => setTexts({ ...texts, [name]: text })}
              isInvalid={error?.invalidLevels.includes(name)}
            />
          </View>
        ))}
      </Row>
      {error && <FieldError message={error.message} />}
    </>
  );
}
