import ChartLine from 'lucide-react-native/icons/chart-line';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { formatCount } from '../../format/numbers';
import type { ProOffer } from '../../platform/billing';
import type { AccessRequest, ProFeature } from '../../state/entitlement/gate';

export const PRO_FEATURES = [
  {
    icon: ChartLine,
    title: 'US stocks and ETFs',
    description: 'SPY, QQQ, NVDA, AAPL, TSLA and any symbol you search.',
  },
  {
    icon: ShieldCheck,
    title: '90% Strategy Desk',
    description: 'Credit spread blueprints with capped risk.',
  },
  {
    icon: FlaskConical,
    title: 'What-If Desk',
    description: 'Dollar Greeks and suggested structures.',
  },
  { icon: Volume2, title: 'Voice', description: 'Ask in plain words and hear a briefing.' },
];

const FEATURE_HEADLINES: Record<ProFeature, string> = {
  strategyDesk: 'Draft credit spreads at the 90% levels',
  whatIfDesk: 'Test a forecast before you trade it',
  prompt: 'Ask for the odds in plain words',
  briefing: 'Hear the range and the risk read aloud',
};

export function getHeadline(request: AccessRequest | undefined): string {
  if (!request) return 'See the odds on every US stock';
  return 'feature' in request
    ? FEATURE_HEADLINES[request.feature]
    : `See the odds on ${request.symbol} and every US stock`;
}

/** "$9.99 per month" or "$24.99 per 3 months" */
export function formatOffer({ displayPrice, period: { unit, count } }: ProOffer): string {
  return `${displayPrice} per ${count === 1 ? unit : formatCount(count, unit)}`;
}
