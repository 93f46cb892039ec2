import {
  BOUNDARY_SIGMA_COUNT,
  calculateBand,
  type Distribution,
} from '../engine/probability/distribution';
import { getRiskStatus } from '../engine/probability/volatility';
import { formatCount, formatPercent, formatPrice } from './numbers';

export interface BriefingInput {
  symbol: string;
  /** Null for a symbol without a known name. */
  name: string | null;
  /** `volatility` is HV30. */
  distribution: Distribution;
  isStale: boolean;
}

interface Formatters {
  formatSubject: (input: BriefingInput) => string;
  formatAmount: (dollars: number) => string;
  formatRate: (fraction: number, fractionDigits: number) => string;
}

const TRANSCRIPT_FORMATTERS: Formatters = {
  formatSubject: ({ symbol, name }) => (name ? `${name} (${symbol})` : symbol),
  formatAmount: formatPrice,
  formatRate: formatPercent,
};

// The voice is English, so these ignore the device's separators. Letters are spaced because a
// synthesizer otherwise reads a symbol as a word.
const SPEECH_FORMATTERS: Formatters = {
  formatSubject: ({ symbol, name }) =>
    name?.replace('&', ' and ').replace('ETF', 'E T F').replace('-', ' ') ??
    [...symbol].join(' ').replace('.', 'class'),
  formatAmount(dollars) {
    const totalCents = Math.round(Number(dollars.toFixed(2)) * 100);
    const wholeDollars = Math.floor(totalCents / 100);
    const cents = totalCents % 100;
    const dollarText = `${wholeDollars} ${wholeDollars === 1 ? 'dollar' : 'dollars'}`;
    if (cents === 0) return dollarText;
    return wholeDollars === 0
      ? formatCount(cents, 'cent')
      : `${dollarText} ${formatCount(cents, 'cent')}`;
  },
  formatRate: (fraction, fractionDigits) =>
    `${Number((fraction * 100).toFixed(fractionDigits))} percent`,
};

function listSentences(input: BriefingInput, formatters: Formatters): string[] {
  const { formatSubject, formatAmount, formatRate } = formatters;
  const { spot, volatility, days } = input.distribution;
  const band = calculateBand(input.distribution, 1);
  const boundaries = calculateBand(input.distribution, BOUNDARY_SIGMA_COUNT);
  const staleNote = input.isStale ? ' That price may be out of date.' : '';
  const period = days === 1 ? 'day' : formatCount(days, 'day');

  return [
    `${formatSubject(input)} last traded at ${formatAmount(spot)}.${staleNote}`,
    `Volatility over the last 30 trading days is ${formatRate(volatility, 1)}, so the risk status is ${getRiskStatus(volatility)}.`,
    `Over the next ${period}, the model gives a ${formatRate(0.68, 0)} chance of settling between ${formatAmount(band.low)} and ${formatAmount(band.high)}.`,
    `The ${formatRate(0.9, 0)} boundaries are ${formatAmount(boundaries.low)} and ${formatAmount(boundaries.high)}. In the model, both hold together ${formatRate(0.8, 0)} of the time.`,
    'This is education, not advice.',
  ];
}

export interface Briefing {
  transcript: string[];
  speechText: string;
}

export function createBriefing(input: BriefingInput): Briefing {
  return {
    transcript: listSentences(input, TRANSCRIPT_FORMATTERS),
    speechText: listSentences(input, SPEECH_FORMATTERS).join(' '),
  };
}
