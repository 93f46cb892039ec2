import { z } from 'zod';

import { createCollection } from './collection';
import { priceSchema } from './price-schema';

const caseStudySchema = z.object({
  id: z.uuid(),
  symbol: z.string(),
  createdAt: z.iso.datetime(),
  isSample: z.boolean(),
  startDate: z.iso.date(),
  horizonDays: z.int().positive(),
  startPrice: priceSchema,
  hv30AtStart: z.number().positive(),
  band68Low: priceSchema,
  band68High: priceSchema,
  band90Low: priceSchema,
  band90High: priceSchema,
  settleDate: z.iso.date(),
  settlePrice: priceSchema,
  held68: z.boolean(),
  held90: z.boolean(),
  /** The price path, stored so that the chart opens offline. */
  closes: z.array(z.object({ date: z.iso.date(), close: priceSchema })).min(2),
});

export type CaseStudy = z.infer<typeof caseStudySchema>;

export const caseStudyCollection = createCollection('caseStudies', caseStudySchema);
