import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { FigureRow } from '../../components/display/FigureRow';
import type { TextColor } from '../../theme/colors';
import { GLOSSARY, type GlossaryTerm } from './glossary';
import { explainTermAtom } from './glossary-atoms';

interface TermRowProps {
  term: GlossaryTerm;
  /** Defaults to the title of the term. */
  label?: string;
  value: string;
  color?: TextColor;
}

/** A figure that opens the explanation of its term. */
export function TermRow({
  term,
  label = GLOSSARY[term].title,
  ...props
}: TermRowProps): ReactElement {
  const explainTerm = useSetAtom(explainTermAtom);
  return <FigureRow label={label} onExplain={() => explainTerm(term)} {...props} />;
}
