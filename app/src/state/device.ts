import { atom } from 'jotai';

import { getNewYorkDate } from '../engine/calendar/dates';

/** Epoch milliseconds, updated periodically and when the app enters the foreground. */
export const nowAtom = atom(0);

/** The date in New York. */
export const todayAtom = atom((get) => getNewYorkDate(new Date(get(nowAtom))));

export const isForegroundAtom = atom(true);

export const isOnlineAtom = atom(true);
