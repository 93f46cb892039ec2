import { describe, expect, it } from 'vitest';

import { normalizePrompt } from './normalize-prompt';

describe('normalizePrompt', () => {
  it.each([
    ['ninety-nine', '99'],
    ['a hundred and ten', '110'],
    ['three hundred forty two', '342'],
    ['twelve hundred', '1200'],
    ['two thousand one hundred and five', '2105'],
    ['five fifty', '550'],
    ['one twenty five', '125'],
    ['six oh five', '605'],
    ['five five zero', '550'],
    ['ten fifty', '1050'],
    ['twenty two fifty', '22.50'],
    ['two thirty seven fifty', '237.50'],
    ['eighteen point two five', '18.25'],
    ['eighteen point oh five', '18.05'],
    ['seventeen and a half', '17.5'],
    ['twenty dollars and fifty cents', '20.50'],
    ['one point two thousand', '1200'],
  ])('writes the dictated number "%s" as %s', (text, expected) => {
    expect(normalizePrompt(text)).toBe(expected);
  });

  it.each([
    ['five hundred and five fifty', '500 and 550'],
    ['four hundred and ten and four hundred and sixty', '410 and 460'],
    ['one thousand and eleven hundred', '1000 and 1100'],
    ['six hundred thirty days', '600 30 days'],
    ['five ninety five forty five days', '595 45 days'],
    ['five fifty two weeks', '550 2 weeks'],
  ])('keeps the two numbers in "%s" apart', (text, expected) => {
    expect(normalizePrompt(text)).toBe(expected);
  });

  it.each([
    ['1,250.50', '1250.50'],
    ['1.250,50', '1250.50'],
    ['17,5', '17.5'],
    ['1.2k', '1200'],
    ['$.75', '$0.75'],
    ['540,560', '540,560'],
  ])('writes the typed number "%s" as %s', (text, expected) => {
    expect(normalizePrompt(text)).toBe(expected);
  });

  it.each([
    ['s p y', 'SPY'],
    ['N.V.D.A', 'NVDA'],
    ["what's a m d at", "what's AMD at"],
  ])('joins the spelled letters in "%s"', (text, expected) => {
    expect(normalizePrompt(text)).toBe(expected);
  });
});
