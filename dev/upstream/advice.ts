import { z } from 'zod';

export const thesisSchema = z.object({
  symbol: z.string(),
  spot: z.number(),
  scenario: z.enum(['aboveResistance', 'belowSupport', 'inRange']),
  levels: z.array(z.number()).min(1).max(2),
});

type Thesis = z.infer<typeof thesisSchema>;
type OptionType = 'call' | 'put';

function buyOption(optionType: OptionType, strike: number) {
  return { side: 'buy', optionType, strike };
}

function sellOption(optionType: OptionType, strike: number) {
  return { side: 'sell', optionType, strike };
}

/** Strikes on the listed grid for `spot`: at the money, and at or outside the levels. */
function getStrikes({ spot, levels }: Thesis) {
  const increment = spot < 25 ? 0.5 : spot <= 200 ? 1 : 5;
  return {
    atTheMoney: Math.round(spot / increment) * increment,
    lower: Math.floor(Math.min(...levels) / increment) * increment,
    upper: Math.ceil(Math.max(...levels) / increment) * increment,
    width: increment * Math.max(1, Math.round((spot * 0.03) / increment)),
  };
}

function suggestBullishStructures(thesis: Thesis) {
  const { atTheMoney, upper, width } = getStrikes(thesis);
  return [
    {
      name: 'Bull call spread',
      legs: [buyOption('call', Math.min(atTheMoney, upper - width)), sellOption('call', upper)],
      rationale: `Pays in full if ${thesis.symbol} settles above ${upper}. The short call lowers the cost, and the debit is the most you can lose.`,
    },
    {
      name: 'Bull put spread',
      legs: [sellOption('put', atTheMoney), buyOption('put', atTheMoney - width)],
      rationale: `Keeps its credit above ${atTheMoney}, so it can profit even if the breakout stalls.`,
    },
    {
      name: 'Long call',
      legs: [buyOption('call', atTheMoney)],
      rationale: 'Keeps all of the upside, but loses time value every day that the move is late.',
    },
  ];
}

function suggestBearishStructures(thesis: Thesis) {
  const { atTheMoney, lower, width } = getStrikes(thesis);
  return [
    {
      name: 'Bear put spread',
      legs: [buyOption('put', Math.max(atTheMoney, lower + width)), sellOption('put', lower)],
      rationale: `Pays in full if ${thesis.symbol} settles below ${lower}. The short put lowers the cost, and the debit is the most you can lose.`,
    },
    {
      name: 'Bear call spread',
      legs: [sellOption('call', atTheMoney), buyOption('call', atTheMoney + width)],
      rationale: `Keeps its credit below ${atTheMoney}, so it can profit even if support holds.`,
    },
    {
      name: 'Long put',
      legs: [buyOption('put', atTheMoney)],
      rationale: 'Gains most from a sharp fall, but loses time value every day that it is late.',
    },
  ];
}

function suggestNeutralStructures(thesis: Thesis) {
  const { lower, upper, width } = getStrikes(thesis);
  const putSpread = [buyOption('put', lower - width), sellOption('put', lower)];
  const callSpread = [sellOption('call', upper), buyOption('call', upper + width)];
  return [
    {
      name: 'Iron condor',
      legs: [...putSpread, ...callSpread],
      rationale: `Keeps its credit if ${thesis.symbol} settles between ${lower} and ${upper}. The long options cap the loss on both sides.`,
    },
    {
      name: 'Bull put spread',
      legs: putSpread,
      rationale: `Collects less, but needs only the floor at ${lower} to hold.`,
    },
  ];
}

const SUGGESTERS = {
  aboveResistance: suggestBullishStructures,
  belowSupport: suggestBearishStructures,
  inRange: suggestNeutralStructures,
};

export function createAdvice(thesis: Thesis) {
  return { structures: SUGGESTERS[thesis.scenario](thesis) };
}
