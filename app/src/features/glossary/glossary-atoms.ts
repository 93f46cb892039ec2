import { atom } from 'jotai';

import type { GlossaryTerm } from './glossary';

/** The term stays set while the sheet fades out. */
export const glossaryAtom = atom<{ term: GlossaryTerm; isVisible: boolean }>({
  term: 'hv30',
  isVisible: false,
});

export const explainTermAtom = atom(null, (_get, set, term: GlossaryTerm) =>
  set(glossaryAtom, { term, isVisible: true }),
);
