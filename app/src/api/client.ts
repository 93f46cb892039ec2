import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { ApiError, type ApiErrorKind } from './api-error';
import type {
  Advice,
  AdviceRequest,
  ParsedPrompt,
  PriceHistory,
  Quote,
  QuoteList,
} from './generated/types.gen';
import {
  zAdvice,
  zErrorResponse,
  zParsedPrompt,
  zPriceHistory,
  zQuote,
  zQuoteList,
} from './generated/zod.gen';

const MARKET_DATA_TIMEOUT_MS = 10_000;
const AI_TIMEOUT_MS = 15_000;

/** Every method validates the response and rejects with an `ApiError`. */
export interface ApiClient {
  getQuote(symbol: string): Promise<Quote>;
  getQuotes(symbols: readonly string[]): Promise<QuoteList>;
  getHistory(symbol: string, days: number): Promise<PriceHistory>;
  parsePrompt(text: string, signal: AbortSignal): Promise<ParsedPrompt>;
  getAdvice(request: AdviceRequest): Promise<Advice>;
}

function classifyError(error: unknown, isPastDeadline: boolean): ApiErrorKind {
  if (!isAxiosError(error)) return 'serverError';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  // Android reports a timeout as a network error.
  if (!error.response) return isPastDeadline ? 'timeout' : 'offline';
  if (error.response.status === 429) return 'rateLimited';
  // A proxy can also answer 404, so only the error code identifies an unknown symbol.
  const body = zErrorResponse.safeParse(error.response.data).data;
  return body?.code === 'symbol_not_found' ? 'notFound' : 'serverError';
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = create({
    baseURL: baseUrl,
    timeout: MARKET_DATA_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const deadline = Date.now() + (config.timeout ?? MARKET_DATA_TIMEOUT_MS);
    try {
      return schema.parse((await http.request(config)).data);
    } catch (error) {
      throw new ApiError(classifyError(error, Date.now() >= deadline), { cause: error });
    }
  }

  const aiConfig = { method: 'POST', timeout: AI_TIMEOUT_MS };
  return {
    getQuote: (symbol) => sendRequest(zQuote, { url: '/quote', params: { symbol } }),
    getQuotes: (symbols) =>
      sendRequest(zQuoteList, { url: '/quotes', params: { symbols: symbols.join(',') } }),
    getHistory: (symbol, days) =>
      sendRequest(zPriceHistory, { url: '/history', params: { symbol, days } }),
    parsePrompt: (text, signal) =>
      sendRequest(zParsedPrompt, { ...aiConfig, url: '/ai/parse', data: { text }, signal }),
    getAdvice: (data) => sendRequest(zAdvice, { ...aiConfig, url: '/ai/advise', data }),
  };
}
