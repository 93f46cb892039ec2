import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import SearchX from 'lucide-react-native/icons/search-x';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { HV30_CLOSE_COUNT } from '../../engine/probability/volatility';
import type { MarketProblem } from '../../state/market-data/market-status';

interface ProblemDescription {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function describeMarketProblem(problem: MarketProblem, symbol: string): ProblemDescription {
  const descriptions: Record<MarketProblem, ProblemDescription> = {
    notFound: {
      icon: SearchX,
      title: 'Symbol not found',
      message: `Check the spelling of “${symbol}”.`,
    },
    insufficientHistory: {
      icon: Hourglass,
      title: 'Not enough history',
      message: `The model needs ${HV30_CLOSE_COUNT} daily closes, and ${symbol} has fewer.`,
    },
    zeroVolatility: {
      icon: Minus,
      title: 'No price movement',
      message: `${symbol} shows no volatility over 30 trading days, so there is no curve to draw.`,
    },
    offline: { icon: WifiOff, title: "You're offline", message: 'Reconnect to load prices.' },
    timeout: {
      icon: Clock,
      title: 'Prices are slow to load',
      message: 'The server did not answer in time.',
    },
    rateLimited: { icon: Timer, title: 'Too many requests', message: 'Please wait a minute.' },
    serverError: {
      icon: CloudAlert,
      title: 'Prices are unavailable',
      message: 'The problem is on our side. Try again shortly.',
    },
  };
  return descriptions[problem];
}

/** The description on one line, for a field or a banner. */
export function formatMarketProblem(problem: MarketProblem, symbol: string): string {
  const { title, message } = describeMarketProblem(problem, symbol);
  return `${title}. ${message}`;
}
