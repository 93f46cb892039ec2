import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  getLocales,
  LOCALES,
  setDeviceLocale,
  type DeviceLocale,
} from '../../../dev/fakes/fake-localization';

vi.mock('expo-localization', () => ({ getLocales }));

type DateFormatters = typeof import('./dates');

/** The module creates its formatters on import. */
async function importOnDevice(timeZone: string, locale: DeviceLocale): Promise<DateFormatters> {
  vi.stubEnv('TZ', timeZone);
  setDeviceLocale(locale);
  vi.resetModules();
  return import('./dates');
}

afterAll(() => vi.unstubAllEnvs());

describe.each([
  ['Pacific/Pago_Pago', 660],
  ['America/Los_Angeles', 480],
  ['UTC', 0],
  ['Asia/Tokyo', -540],
  ['Pacific/Kiritimati', -840],
])('on a device in %s', (timeZone, offsetMinutes) => {
  let dates: DateFormatters;

  beforeAll(async () => {
    dates = await importOnDevice(timeZone, LOCALES['en-US']);
    expect(new Date('2027-02-19').getTimezoneOffset()).toBe(offsetMinutes);
  });

  it('keeps the weekday of an expiration', () => {
    expect(dates.formatWeekdayDate('2027-02-19')).toBe('Fri, Feb 19');
  });

  it('keeps the month of its first day', () => {
    expect(dates.formatShortDate('2027-03-01')).toBe('Mar 1');
  });

  it('keeps the year of its last day', () => {
    expect(dates.formatFullDate('2026-12-31')).toBe('Dec 31, 2026');
  });

  // ICU versions differ in the kind of space before AM and PM.
  it("shows only the New York time of today's trade", () => {
    expect(dates.formatMarketTime('2027-01-13T14:40:00Z', '2027-01-13')).toMatch(/^9:40\sAM ET$/);
  });

  it('adds the date to an earlier trade', () => {
    expect(dates.formatMarketTime('2027-01-08T21:00:00Z', '2027-01-11')).toMatch(
      /^Jan 8, 4:00\sPM ET$/,
    );
  });

  it('counts a trade after midnight UTC as the same day in New York', () => {
    expect(dates.formatMarketTime('2027-01-14T00:30:00Z', '2027-01-13')).toMatch(/^7:30\sPM ET$/);
  });

  it('applies daylight saving time in New York', () => {
    expect(dates.formatMarketTime('2027-07-01T20:00:00Z', '2027-07-01')).toMatch(/^4:00\sPM ET$/);
  });
});

describe('on a German device', () => {
  it('puts the day before the month', async () => {
    const dates = await importOnDevice('Europe/Berlin', LOCALES['de-DE']);
    expect(dates.formatFullDate('2027-03-19')).toBe('19. März 2027');
  });

  it('shows the New York time on a 24-hour clock', async () => {
    const dates = await importOnDevice('Europe/Berlin', LOCALES['de-DE']);
    expect(dates.formatMarketTime('2027-01-13T21:00:00Z', '2027-01-13')).toBe('16:00 ET');
  });
});
