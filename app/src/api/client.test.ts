import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiError, getApiErrorKind } from './api-error';
import { createApiClient, type ApiClient } from './client';
import type { AdviceRequest } from './generated/types.gen';

const QUOTE = {
  symbol: 'SOYB',
  price: 21.34,
  change: 0.12,
  changePct: 0.57,
  prevClose: 21.22,
  fetchedAt: '2027-01-13T15:30:00Z',
  tradedAt: '2027-01-13T15:15:00.123456Z',
  delayMinutes: 15,
  isStale: false,
};
const QUOTE_LIST = { quotes: [QUOTE], unknownSymbols: ['ZZZZ'] };
const HISTORY = {
  symbol: 'SOYB',
  closes: [{ date: '2027-01-12', close: 21.22 }],
  fetchedAt: '2027-01-13T15:30:00Z',
  isStale: true,
};
const PARSED_PROMPT = {
  symbol: 'SPY',
  target: 600,
  rangeLow: null,
  rangeHigh: null,
  days: null,
  movePct: null,
};
const ADVICE_REQUEST: AdviceRequest = {
  symbol: 'SPY',
  scenario: 'aboveResistance',
  levels: [600],
  days: 30,
  hv30: 0.2,
};
const ADVICE = {
  structures: [
    {
      name: 'Long call',
      legs: [{ side: 'buy', optionType: 'call', strike: 590 }],
      rationale: 'Gains above the strike.',
    },
  ],
};

let server: Server;
let client: ApiClient;

const ROUTES = [
  {
    method: 'GET',
    url: '/quote?symbol=SOYB',
    timeoutMs: 10_000,
    body: QUOTE,
    sendRequest: () => client.getQuote('SOYB'),
  },
  {
    method: 'GET',
    url: '/quotes?symbols=SOYB,ZZZZ',
    timeoutMs: 10_000,
    body: QUOTE_LIST,
    sendRequest: () => client.getQuotes(['SOYB', 'ZZZZ']),
  },
  {
    method: 'GET',
    url: '/history?symbol=SOYB&days=120',
    timeoutMs: 10_000,
    body: HISTORY,
    sendRequest: () => client.getHistory('SOYB', 120),
  },
  {
    method: 'POST',
    url: '/ai/parse',
    timeoutMs: 15_000,
    body: PARSED_PROMPT,
    sendRequest: () => client.parsePrompt('spy 600', new AbortController().signal),
  },
  {
    method: 'POST',
    url: '/ai/advise',
    timeoutMs: 15_000,
    body: ADVICE,
    sendRequest: () => client.getAdvice(ADVICE_REQUEST),
  },
];

async function receiveRequest(): Promise<{ request: IncomingMessage; response: ServerResponse }> {
  const [request, response] = await once(server, 'request');
  return { request, response };
}

/** A string body is sent as it is, and any other as JSON. */
function respondWith(status: number, body: unknown): void {
  server.on('request', (_request, response) => {
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

async function closeServer(): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

beforeEach(async () => {
  // Under Node, axios would send loopback requests to a proxy named in the environment.
  vi.stubEnv('no_proxy', '127.0.0.1');
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});

afterEach(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  if (server.listening) await closeServer();
});

describe.each(ROUTES)('$method $url', ({ method, url, timeoutMs, body, sendRequest }) => {
  it('sends that method and URL', async () => {
    respondWith(200, body);
    const [{ request }] = await Promise.all([receiveRequest(), sendRequest()]);
    expect([request.method, decodeURIComponent(request.url ?? '')]).toEqual([method, url]);
  });

  it('returns the response body', async () => {
    respondWith(200, body);
    await expect(sendRequest()).resolves.toEqual(body);
  });

  it('rejects a body without the required fields', async () => {
    respondWith(200, {});
    await expect(sendRequest()).rejects.toMatchObject({ kind: 'serverError' });
  });

  it(`accepts a response just before ${timeoutMs} ms`, async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const result = sendRequest();
    const { response } = await receiveRequest();
    vi.advanceTimersByTime(timeoutMs - 1);
    response.end(JSON.stringify(body));
    await expect(result).resolves.toEqual(body);
  });

  it(`times out at ${timeoutMs} ms`, async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const result = sendRequest();
    await receiveRequest();
    vi.advanceTimersByTime(timeoutMs);
    await expect(result).rejects.toMatchObject({ kind: 'timeout' });
  });
});

describe('request bodies', () => {
  async function receiveRequestBody(responseBody: object): Promise<unknown> {
    const { request, response } = await receiveRequest();
    const requestBody = await json(request);
    response.end(JSON.stringify(responseBody));
    return requestBody;
  }

  it('holds only the text of a prompt', async () => {
    const text = 'QQQ "$500–$540" 📈';
    const [requestBody] = await Promise.all([
      receiveRequestBody(PARSED_PROMPT),
      client.parsePrompt(text, new AbortController().signal),
    ]);
    expect(requestBody).toEqual({ text });
  });

  it('holds only the thesis of an advice request', async () => {
    const [requestBody] = await Promise.all([
      receiveRequestBody(ADVICE),
      client.getAdvice(ADVICE_REQUEST),
    ]);
    expect(requestBody).toEqual(ADVICE_REQUEST);
  });
});

describe('error responses', () => {
  it.each([
    [404, 'symbol_not_found', 'notFound'],
    [404, 'route_not_found', 'serverError'],
    [422, 'invalid_request', 'serverError'],
    [429, 'rate_limited', 'rateLimited'],
    [500, 'internal_error', 'serverError'],
    [502, 'provider_error', 'serverError'],
    [503, 'code_of_a_later_version', 'serverError'],
  ])('classifies %d %s as %s', async (status, code, kind) => {
    respondWith(status, { code, message: 'Request failed.' });
    await expect(client.getQuote('SPY')).rejects.toMatchObject({ kind });
  });

  it.each([
    [404, 'serverError'],
    [429, 'rateLimited'],
    [502, 'serverError'],
  ])("classifies a proxy's %d page as %s", async (status, kind) => {
    respondWith(status, '<html>Error</html>');
    await expect(client.getQuote('SPY')).rejects.toMatchObject({ kind });
  });
});

describe('invalid bodies with status 200', () => {
  it.each([
    ['an empty body', ''],
    ["a captive portal's page", '<html>Sign in to Wi-Fi</html>'],
    ['truncated JSON', '{"symbol":"SOYB","pri'],
    ['null', null],
    ['a price as text', { ...QUOTE, price: '21.34' }],
    ['a price of zero', { ...QUOTE, price: 0 }],
    ['an invalid timestamp', { ...QUOTE, tradedAt: 'yesterday' }],
  ])('classifies %s as serverError', async (_description, body) => {
    respondWith(200, body);
    await expect(client.getQuote('SOYB')).rejects.toMatchObject({ kind: 'serverError' });
  });

  it('rejects a history with a null close', async () => {
    respondWith(200, { ...HISTORY, closes: [{ date: '2027-01-12', close: null }] });
    await expect(client.getHistory('SOYB', 120)).rejects.toMatchObject({ kind: 'serverError' });
  });

  it('ignores a field that a later server adds', async () => {
    respondWith(200, { ...QUOTE, volume: 1200 });
    await expect(client.getQuote('SOYB')).resolves.toEqual(QUOTE);
  });
});

describe('connection failures', () => {
  it('classifies a refused connection as offline', async () => {
    await closeServer();
    await expect(client.getQuote('SOYB')).rejects.toMatchObject({ kind: 'offline' });
  });

  it('classifies a connection dropped before the response as offline', async () => {
    server.on('request', (request) => request.socket.destroy());
    await expect(client.getQuote('SOYB')).rejects.toMatchObject({ kind: 'offline' });
  });

  it('rejects with an ApiError when the connection drops within the body', async () => {
    server.on('request', (request, response) => {
      response.write('{"symbol":', () => request.socket.destroy());
    });
    await expect(client.getQuote('SOYB')).rejects.toBeInstanceOf(ApiError);
  });

  it('rejects a pending prompt when its signal aborts', async () => {
    const controller = new AbortController();
    server.on('request', () => controller.abort());
    await expect(client.parsePrompt('spy 600', controller.signal)).rejects.toBeInstanceOf(ApiError);
  });
});

describe('getApiErrorKind', () => {
  it('returns the kind of an ApiError', () => {
    expect(getApiErrorKind(new ApiError('timeout'))).toBe('timeout');
  });

  it('returns serverError for any other error', () => {
    expect(getApiErrorKind(new TypeError('unexpected'))).toBe('serverError');
  });
});
