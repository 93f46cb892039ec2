import { setTimeout } from 'node:timers/promises';

const DELAY_MILLISECONDS = 30_000;

/** Resolves after the timeouts of both the server and the app have expired. */
export function waitPastTimeouts(): Promise<void> {
  return setTimeout(DELAY_MILLISECONDS);
}
