import { describe, expect, it } from 'vitest';

import { CANNED_PROMPTS, MODEL_FAILURE_WORDS } from '../fixtures/prompts';
import { modelRoutes } from './model-routes';

function requestCompletion(name, data) {
  return modelRoutes.request('/chat/completions', {
    method: 'POST',
    body: JSON.stringify({
      messages: [{ role: 'user', content: JSON.stringify(data) }],
      response_format: { type: 'json_schema', json_schema: { name } },
    }),
  });
}

async function getMessage(name, data) {
  const { choices } = await (await requestCompletion(name, data)).json();
  return choices[0].message;
}

describe('parsed_prompt', () => {
  it.each([
    ['2027-01-13', 18],
    ['2027-01-31', 1],
  ])('reads "this month" on %s as %i days', async (today, days) => {
    const { content } = await getMessage('parsed_prompt', { today, text: CANNED_PROMPTS.range });

    expect(JSON.parse(content)).toMatchObject({ symbol: 'SPY', days });
  });

  it('refuses a prompt with the refusal word', async () => {
    const data = { today: '2027-01-13', text: `SPY 600 ${MODEL_FAILURE_WORDS.refusal}` };

    expect(await getMessage('parsed_prompt', data)).toMatchObject({
      content: null,
      refusal: expect.any(String),
    });
  });

  it('fails on a prompt that is not canned', async () => {
    const response = await requestCompletion('parsed_prompt', { today: '2027-01-13', text: 'QQQ' });

    expect(response.status).toBe(500);
  });
});

describe('advice', () => {
  it('puts the short strikes of an iron condor on the grid outside the range', async () => {
    const thesis = { symbol: 'HUNDRED', spot: 100, scenario: 'inRange', levels: [95.4, 104.2] };

    const [ironCondor] = JSON.parse((await getMessage('advice', thesis)).content).structures;

    expect(ironCondor.legs.map(({ strike }) => strike)).toEqual([92, 95, 105, 108]);
  });
});
