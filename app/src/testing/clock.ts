import { act } from '@testing-library/react-native';

/** Wednesday, 10:00 in New York. The default horizon is 30 days and ends on Friday, February 12. */
export const NOW = '2027-01-13T15:00:00.000Z';
export const TODAY = '2027-01-13';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** The longest chain of a render, its effect and a request that one action starts. */
const FLUSH_ROUND_COUNT = 4;
const STEP_MS = 1000;

/** Completes every render and request that needs no time to pass. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Advances in steps, because React renders only when an `act` scope ends. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, STEP_MS)));
  }
  await flushUpdates();
}
