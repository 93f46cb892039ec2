import { z } from 'zod';

import { STRIKE_INCREMENT_RULES } from '../engine/options/strikes';
import { createEntry } from './collection';

export const MAX_RISK_FREE_RATE = 0.1;

// Each field has its own fallback, so one invalid field does not reset the others.
const settingsSchema = z.object({
  disclaimerAcceptedAt: z.iso.datetime().nullable().catch(null),
  /** A fraction. */
  riskFreeRate: z.number().min(0).max(MAX_RISK_FREE_RATE).catch(0.045),
  strikeIncrementRule: z.literal(STRIKE_INCREMENT_RULES).catch('auto'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** The symbols opened last, newest first. */
  lastPresetSymbols: z.array(z.string()).catch([]),
  /** Symbols whose sample case study must not be created again. */
  deletedSampleSymbols: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const settingsEntry = createEntry('settings', settingsSchema);
