import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { press, runAccessibilityAction, setHorizon } from '../../testing/actions';
import { swipeRecord } from '../../testing/gestures';
import { launchApp, relaunchApp, type LaunchOptions, type TestApp } from '../../testing/launch-app';
import { WHEAT_CASE_STUDY } from '../../testing/record-fixtures';
import { readCaseStudies, storeCaseStudy } from '../../testing/storage';

const COMMODITY_SYMBOLS = ['CORN', 'CPER', 'SOYB', 'WEAT'];
const ALL_SAMPLE_SYMBOLS = ['CORN', 'CPER', 'NVDA', 'SOYB', 'SPY', 'WEAT'];

async function openCaseStudies(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await press('Case Studies');
  return app;
}

function listSampleSymbols(): string[] {
  return screen
    .queryAllByLabelText(/^\w+ sample, /)
    .map(({ props }) => props.accessibilityLabel.split(' ')[0])
    .sort();
}

describe('samples', () => {
  it('cover the commodities without Pro', async () => {
    await openCaseStudies();

    expect(listSampleSymbols()).toEqual(COMMODITY_SYMBOLS);
  });

  it('add SPY and NVDA with Pro', async () => {
    await openCaseStudies({ isPro: true });

    expect(listSampleSymbols()).toEqual(ALL_SAMPLE_SYMBOLS);
  });

  it('start 90 days ago and run for 30 days', async () => {
    await openCaseStudies();

    expect(screen.getByLabelText(/^CORN sample, Oct 15 – Nov 13, 2026/)).toBeOnTheScreen();
  });

  it('are computed once and then stay as they are', async () => {
    await openCaseStudies();
    const samples = await readCaseStudies();
    await relaunchApp({ now: '2027-01-20T15:00:00Z' });
    await press('Case Studies');

    expect(await readCaseStudies()).toEqual(samples);
  });

  it('stay listed after Pro ends', async () => {
    await openCaseStudies({ isPro: true });
    await relaunchApp({ isPro: false });
    await press('Case Studies');

    expect(listSampleSymbols()).toEqual(ALL_SAMPLE_SYMBOLS);
  });

  it('appear when the connection returns', async () => {
    const { setOffline } = await openCaseStudies({ isOffline: true });
    expect(listSampleSymbols()).toEqual([]);
    await setOffline(false);

    expect(listSampleSymbols()).toEqual(COMMODITY_SYMBOLS);
  });

  it('do not return after deletion', async () => {
    await openCaseStudies();
    await runAccessibilityAction(/^CORN sample/, 'delete');
    await relaunchApp();
    await press('Case Studies');

    expect(listSampleSymbols()).toEqual(['CPER', 'SOYB', 'WEAT']);
  });
});

describe('a stored backtest', () => {
  beforeEach(() => storeCaseStudy(WHEAT_CASE_STUDY));

  it('is listed with its held flags', async () => {
    await openCaseStudies();

    expect(screen.getByLabelText(/^WEAT backtest/)).toHaveAccessibleName(
      /Sep 2 – Oct 2, 2026, 68% band missed, 90% boundaries held/,
    );
  });

  it('is listed beside a corrupt record', async () => {
    await AsyncStorage.setItem('corridor:caseStudies:corrupt', '{');
    await openCaseStudies();

    expect(screen.getByText(/^1 record could not be read/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^WEAT backtest/)).toBeOnTheScreen();
  });

  it('is deleted by a swipe', async () => {
    await openCaseStudies();
    await swipeRecord(WHEAT_CASE_STUDY.id, 250);

    expect(await readCaseStudies()).not.toContainEqual(WHEAT_CASE_STUDY);
  });
});

it('shows the track record of the picked symbol and horizon', async () => {
  await openCaseStudies();
  await press('Change symbol and horizon');
  await press('WEAT');
  await setHorizon(7);

  expect(screen.getByRole('heading', { name: 'Track record · WEAT' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Inside both: 99 of 99/)).toBeOnTheScreen();
});
