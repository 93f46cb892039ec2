import { MAX_HORIZON_DAYS, MIN_HORIZON_DAYS } from '../../engine/calendar/expiration';
import { formatMarketProblem } from '../../features/market-data/market-problems';
import { formatCount } from '../../format/numbers';
import { MAX_PROMPT_LENGTH, type PromptResolution } from '../../state/prompt/resolve-prompt';

export function describePromptRefusal(
  refusal: Exclude<PromptResolution, { status: 'resolved' }>,
): string {
  switch (refusal.status) {
    case 'tooLong':
      return `Keep the question to ${MAX_PROMPT_LENGTH} characters.`;
    case 'unrecognized':
      return 'Corridor could not read that. Name a symbol, a price and a time span, as in “SPY down 2% by Friday”.';
    case 'missingSymbol':
      return 'Which symbol? Add one, such as SPY or corn.';
    case 'horizonOutOfRange': {
      const distance =
        refusal.days > 0 ? `${formatCount(refusal.days, 'day')} away` : 'not after today';
      return `That is ${distance}. Corridor looks ${MIN_HORIZON_DAYS} to ${MAX_HORIZON_DAYS} days ahead.`;
    }
    case 'marketProblem':
      return formatMarketProblem(refusal.problem, refusal.symbol);
    case 'targetOutOfRange':
      return `That price is too far away to model. ${refusal.message}`;
  }
}
