import { z } from 'zod';

export const priceSchema = z.number().positive();
