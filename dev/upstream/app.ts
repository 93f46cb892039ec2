import { Hono } from 'hono';

import type { ClosesSource } from './closes-source';
import { createMarketDataRoutes } from './market-data-routes';
import { modelRoutes } from './model-routes';

/** One fake for both outside services: the market-data provider and the AI model. */
export function createUpstreamApp(getCloses: ClosesSource) {
  return new Hono()
    .route('/v2/stocks', createMarketDataRoutes(getCloses))
    .route('/v1', modelRoutes);
}
