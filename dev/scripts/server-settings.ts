// The stand-ins cost nothing, and every test browser calls from the same address.
const RAISED_LIMIT = '1000000';

/** Server settings that use the fake upstream on `upstreamPort` as the market-data provider. */
export function getFakeProviderSettings(upstreamPort: string) {
  return {
    ALPACA_BASE_URL: `http://127.0.0.1:${upstreamPort}`,
    ALPACA_API_KEY_ID: 'fake-key-id',
    ALPACA_API_SECRET_KEY: 'fake-secret-key',
    CLIENT_PROVIDER_CALLS_PER_MINUTE: RAISED_LIMIT,
  };
}

/** Server settings that use the fake upstream on `upstreamPort` as the AI model. */
export function getFakeModelSettings(upstreamPort: string) {
  return {
    AI_BASE_URL: `http://127.0.0.1:${upstreamPort}/v1`,
    AI_MODEL: 'fake-model',
    AI_API_KEY: 'fake-model-key',
    AI_DAILY_BUDGET: RAISED_LIMIT,
    CLIENT_AI_CALLS_PER_MINUTE: RAISED_LIMIT,
    CLIENT_AI_CALLS_PER_DAY: RAISED_LIMIT,
  };
}

/** The CORS_ORIGINS value that admits a browser preview on `previewPort`. */
export function getCorsOrigins(previewPort: string): string {
  return JSON.stringify([`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`]);
}
