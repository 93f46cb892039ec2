import { Hono } from 'hono';
import { z } from 'zod';

import { MODEL_FAILURE_WORDS } from '../fixtures/prompts';
import { FIXTURE_SYMBOLS } from '../fixtures/symbols';
import { createAdvice, thesisSchema } from './advice';
import { waitPastTimeouts } from './delay';
import { getParsedPrompt } from './parsed-prompts';

const requestSchema = z.object({
  messages: z.array(z.object({ content: z.string() })).min(1),
  response_format: z.object({
    json_schema: z.object({ name: z.enum(['parsed_prompt', 'advice']) }),
  }),
});

const promptSchema = z.object({ today: z.iso.date(), text: z.string() });

function replyWithMessage(message: { content: string | null; refusal: string | null }): Response {
  return Response.json({
    id: 'chatcmpl-fake',
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'fake',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
  });
}

function replyWithContent(content: object): Response {
  return replyWithMessage({ content: JSON.stringify(content), refusal: null });
}

function replyWithError(message: string): Response {
  const error = { message, type: 'server_error', param: null, code: null };
  return Response.json({ error }, { status: 500 });
}

async function replyToPrompt({ text, today }: z.infer<typeof promptSchema>): Promise<Response> {
  if (text.includes(MODEL_FAILURE_WORDS.error)) return replyWithError('Simulated failure');
  if (text.includes(MODEL_FAILURE_WORDS.refusal)) {
    return replyWithMessage({ content: null, refusal: 'I cannot help with that request.' });
  }
  if (text.includes(MODEL_FAILURE_WORDS.timeout)) await waitPastTimeouts();

  const parsedPrompt = getParsedPrompt(text, today);
  return parsedPrompt ? replyWithContent(parsedPrompt) : replyWithError('No canned reply for text');
}

function replyToThesis(thesis: z.infer<typeof thesisSchema>): Response {
  return thesis.symbol === FIXTURE_SYMBOLS.adviceError
    ? replyWithError('Simulated failure')
    : replyWithContent(createAdvice(thesis));
}

/** The Chat Completions route, for the two structured outputs that the server requests. */
export const modelRoutes = new Hono().post('/chat/completions', async (context) => {
  const request = requestSchema.parse(await context.req.json());
  const data: unknown = JSON.parse(request.messages.at(-1)!.content);
  return request.response_format.json_schema.name === 'advice'
    ? replyToThesis(thesisSchema.parse(data))
    : replyToPrompt(promptSchema.parse(data));
});
