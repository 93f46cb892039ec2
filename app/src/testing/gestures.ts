import { act } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './clock';

/** Longer than any animation that a gesture starts. */
const ANIMATION_MS = 1000;

async function firePan(
  testId: string,
  moves: { x?: number; translationX?: number }[],
): Promise<void> {
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(testId), [
      { ...moves[0], state: State.BEGAN },
      ...moves.map((move) => ({ ...move, state: State.ACTIVE })),
      { ...moves.at(-1), velocityX: 0, state: State.END },
    ]),
  );
  await advanceTime(ANIMATION_MS);
}

/** Drags across the curve through each x coordinate. */
export async function scrubCurve(xCoordinates: number[]): Promise<void> {
  await firePan(
    'scrub',
    xCoordinates.map((x) => ({ x })),
  );
}

/** Drags the card of a record `distance` points to the left and releases it. */
export async function swipeRecord(recordId: string, distance: number): Promise<void> {
  await firePan(`swipe-${recordId}`, [{ translationX: 0 }, { translationX: -distance }]);
}
