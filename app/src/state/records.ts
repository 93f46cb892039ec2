import { atom, type Atom, type WritableAtom } from 'jotai';

import type { Collection } from '../storage/collection';
import { toastAtom, WRITE_FAILURE_MESSAGE } from './toast';

interface StoredRecord {
  id: string;
  createdAt: string;
}

export type RecordLoadState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; unreadableCount: number };

export interface RecordAtoms<Value> {
  /** Newest first. */
  listAtom: Atom<readonly Value[]>;
  loadStateAtom: Atom<RecordLoadState>;
  /** Reads storage unless that has already succeeded. */
  loadAtom: WritableAtom<null, [], Promise<void>>;
  /** Inserts or replaces one record. Rejects, and changes nothing, if the write fails. */
  saveAtom: WritableAtom<null, [Value], Promise<void>>;
  /** Deletes one record and offers to undo that. Resolves to false if the deletion fails. */
  deleteAtom: WritableAtom<null, [Value], Promise<boolean>>;
}

function compareNewestFirst(first: StoredRecord, second: StoredRecord): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

export function createRecordAtoms<Value extends StoredRecord>(
  collection: Collection<Value>,
  deletionMessage: string,
): RecordAtoms<Value> {
  // The map is mutated in place, so a write does constant work. A new wrapper notifies subscribers.
  const indexAtom = atom<{ recordsById: Map<string, Value> } | null>(null);
  const updateIndexAtom = atom(null, (get, set, update: (records: Map<string, Value>) => void) => {
    const recordsById = get(indexAtom)?.recordsById ?? new Map<string, Value>();
    update(recordsById);
    set(indexAtom, { recordsById });
  });

  const listAtom = atom((get) =>
    [...(get(indexAtom)?.recordsById.values() ?? [])].sort(compareNewestFirst),
  );
  const loadStateAtom = atom<RecordLoadState>({ status: 'loading' });

  const loadAtom = atom(null, async (get, set) => {
    if (get(loadStateAtom).status === 'loaded') return;
    try {
      const { values, unreadableCount } = await collection.readAll();
      // Sorting once here keeps each later sort close to linear.
      values.sort(compareNewestFirst);
      set(updateIndexAtom, (records) => values.forEach((value) => records.set(value.id, value)));
      set(loadStateAtom, { status: 'loaded', unreadableCount });
    } catch {
      set(loadStateAtom, { status: 'failed' });
    }
  });

  const saveAtom = atom(null, async (_get, set, record: Value) => {
    await collection.write(record.id, record);
    set(updateIndexAtom, (records) => records.set(record.id, record));
  });

  const deleteAtom = atom(null, async (_get, set, record: Value) => {
    try {
      await collection.remove(record.id);
    } catch {
      set(toastAtom, { message: 'Could not delete. Try again.' });
      return false;
    }
    set(updateIndexAtom, (records) => records.delete(record.id));

    const action = {
      label: 'Undo',
      onPress(): void {
        set(saveAtom, record).catch(() =>
          set(toastAtom, { message: WRITE_FAILURE_MESSAGE, action }),
        );
      },
    };
    set(toastAtom, { message: deletionMessage, action });
    return true;
  });

  return { listAtom, loadStateAtom, loadAtom, saveAtom, deleteAtom };
}
