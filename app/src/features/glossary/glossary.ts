export const GLOSSARY = {
  hv30: {
    title: 'HV30',
    explanation:
      'Historical volatility: how much the price moved from day to day over the last 30 trading days, scaled to a year. Under 20% is calm, 20–40% is normal and over 40% is elevated.',
  },
  sigma: {
    title: 'Expected move and σ',
    explanation:
      'σ (sigma) is one standard deviation: the size of a typical move over your horizon. In the model, the price settles within ±1σ about 68% of the time and within ±2σ about 95% of the time. It can leave those ranges on the way.',
  },
  boundaries: {
    title: '90% boundaries',
    explanation:
      'In the model, the price settles above the lower boundary 90% of the time, and below the upper one 90% of the time. Both hold together 80% of the time. The safety margin is the shaded area outside the expected move. The price can cross a boundary before it settles.',
  },
  coverage: {
    title: 'Track record',
    explanation:
      'Corridor replays the model over up to ten years of closes, in windows that do not overlap, each using only the HV30 known at its start. The dot is how often the price really settled as forecast, the line is the rate the model expects, and the shaded bar is the 95% confidence range of the real rate. A line outside its bar means the model has been off for this symbol.',
  },
  returnOnRisk: {
    title: 'Return on risk',
    explanation: 'The credit you collect, as a share of the most you can lose.',
  },
  maxLossOdds: {
    title: 'Chance of max loss',
    explanation:
      'The odds, in the model, that the price settles beyond your long strike, where the spread loses the most it can.',
  },
  winsPerMaxLoss: {
    title: 'Wins erased by one max loss',
    explanation:
      'How many times you would have to keep the whole credit to make back a single max loss.',
  },
  expectedValue: {
    title: 'Expected value',
    explanation:
      'The average result over every price the model allows, before fees. At the theoretical credit it is about zero. It is positive when your broker pays more than the model asks, but a higher credit often means that the market expects a larger move than the model does.',
  },
  delta: {
    title: 'Delta',
    explanation: 'The dollars the position gains or loses when the price rises by $1.',
  },
  theta: {
    title: 'Theta',
    explanation:
      'The dollars the position gains or loses overnight if nothing else changes. Options lose value as expiration nears, which costs buyers and pays sellers.',
  },
  vega: {
    title: 'Vega',
    explanation:
      'The dollars the position gains or loses when volatility rises by one point, such as from 20% to 21%.',
  },
  gamma: {
    title: 'Gamma',
    explanation:
      'How much Delta changes when the price rises by $1. With a large Gamma, gains or losses speed up as the price moves.',
  },
} as const;

export type GlossaryTerm = keyof typeof GLOSSARY;
