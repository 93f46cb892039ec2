import { act } from '@testing-library/react-native';

import { flushUpdates } from './clock';

interface Deferred<Value> {
  promise: Promise<Value>;
  /** Resolves `promise` and completes the updates that follow. */
  resolve(value: Value): Promise<void>;
}

/** A reply that arrives when the test decides. */
export function createDeferred<Value>(): Deferred<Value> {
  let resolvePromise: (value: Value) => void;
  return {
    promise: new Promise((resolve) => (resolvePromise = resolve)),
    async resolve(value) {
      await act(async () => resolvePromise(value));
      await flushUpdates();
    },
  };
}
