import { serve } from '@hono/node-server';

import { createUpstreamApp } from './app';
import { loadCsvCloses } from './csv-closes';
import { getSyntheticCloses } from './synthetic-closes';

const { CLOSES_DIRECTORY, UPSTREAM_PORT } = process.env;

const app = createUpstreamApp(
  CLOSES_DIRECTORY ? loadCsvCloses(CLOSES_DIRECTORY) : getSyntheticCloses,
);

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(UPSTREAM_PORT) }, ({ port }) =>
  console.log(`Fake upstream listening on http://127.0.0.1:${port}`),
);
