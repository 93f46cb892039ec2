import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { Text } from '../../components/display/Text';
import { Sheet } from '../../components/layout/Sheet';
import { GLOSSARY } from './glossary';
import { glossaryAtom } from './glossary-atoms';

export function GlossarySheet(): ReactElement {
  const [{ term, isVisible }, setGlossary] = useAtom(glossaryAtom);
  const { title, explanation } = GLOSSARY[term];
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={() => setGlossary({ term, isVisible: false })}
    >
      <Text>{explanation}</Text>
    </Sheet>
  );
}
