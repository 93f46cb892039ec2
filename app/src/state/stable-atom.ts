import type { Atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

/** Keeps its previous value, and notifies no subscriber, while `getKey` serializes to the same JSON. */
export function createStableAtom<Value>(
  sourceAtom: Atom<Value>,
  getKey: (value: Value) => unknown,
): Atom<Value> {
  return selectAtom<Value, Value>(
    sourceAtom,
    (value) => value,
    (previous, next) => JSON.stringify(getKey(previous)) === JSON.stringify(getKey(next)),
  );
}
