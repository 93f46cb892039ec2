import type { DailyClose } from '@corridor/app/src/engine/probability/volatility';

/** Returns a symbol's finished sessions, oldest first, or none for an unknown symbol. */
export type ClosesSource = (symbol: string, today: string) => DailyClose[];
