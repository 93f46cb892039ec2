import { z } from 'zod';

import { MAX_HORIZON_DAYS, MIN_HORIZON_DAYS } from '../engine/calendar/expiration';
import { createCollection } from './collection';
import { priceSchema } from './price-schema';

export const MAX_NOTE_LENGTH = 200;

const outcomeSchema = z.object({
  settleDate: z.iso.date(),
  settlePrice: z.number().nonnegative(),
  held: z.boolean(),
  profit: z.number().nullable(),
});

/** Rates, volatilities and probabilities are fractions. Only `outcome` changes after saving. */
const setupSchema = z
  .object({
    id: z.uuid(),
    symbol: z.string(),
    createdAt: z.iso.datetime(),
    /** The date of `createdAt` in New York. */
    savedOn: z.iso.date(),
    spot: priceSchema,
    /** The date of `spot`, present only if a later trading day had begun by `savedOn`. */
    stalePriceDate: z.iso.date().optional(),
    hv30: z.number().positive(),
    volatility: z.number().positive(),
    volatilitySource: z.enum(['hv30', 'oneYear', 'implied']),
    riskFreeRate: z.number(),
    horizonDays: z.int().min(MIN_HORIZON_DAYS).max(MAX_HORIZON_DAYS),
    expirationDate: z.iso.date(),
    lastClose: priceSchema,
    lastCloseDate: z.iso.date(),
    target: priceSchema.nullable(),
    rangeLow: priceSchema.nullable(),
    rangeHigh: priceSchema.nullable(),
    strategy: z.enum(['none', 'bullPut', 'bearCall', 'call', 'put']),
    shortStrike: priceSchema.nullable(),
    /** For a call or put, its strike. */
    longStrike: priceSchema.nullable(),
    width: priceSchema.nullable(),
    contracts: z.int().positive(),
    /** Dollars per share. For a call or put, the negative premium. */
    estCredit: z.number().nullable(),
    isBrokerCredit: z.boolean(),
    maxLoss: z.number().nullable(),
    pop: z.number().nullable(),
    heldProbability: z.number(),
    note: z.string().max(MAX_NOTE_LENGTH),
    outcome: outcomeSchema.nullable(),
  })
  .refine(
    ({ strategy, longStrike, estCredit }) =>
      strategy === 'none' || (longStrike !== null && estCredit !== null),
    'longStrike and estCredit are required unless strategy is "none"',
  )
  .refine(
    ({ strategy, shortStrike }) =>
      (strategy !== 'bullPut' && strategy !== 'bearCall') || shortStrike !== null,
    'shortStrike is required for strategy "bullPut" and "bearCall"',
  )
  .refine(
    ({ savedOn, expirationDate }) => expirationDate > savedOn,
    'expirationDate must follow savedOn',
  );

export type Setup = z.infer<typeof setupSchema>;

export const setupCollection = createCollection('setups', setupSchema);
