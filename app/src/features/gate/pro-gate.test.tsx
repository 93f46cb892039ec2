import { screen } from '@testing-library/react-native';

import { enterText, press, searchSymbol, setHorizon } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { launchApp } from '../../testing/launch-app';
import { readCaseStudies } from '../../testing/storage';

const BUY_BUTTON = /^Buy Pro/;
const LOCK_HEADING = { name: 'This needs Corridor Pro' };
const SETTINGS = { lastPresetSymbols: ['NVDA'] };

async function openFromAnalysis(label: string | RegExp, symbol = 'CORN'): Promise<void> {
  await searchSymbol(symbol);
  await press(label);
}

async function runNvdaBacktest(): Promise<void> {
  await press('Case Studies');
  await press('New backtest');
  await enterText('Symbol', 'NVDA');
  await press('Run backtest');
}

async function pickNvdaTrackRecord(): Promise<void> {
  await press('Case Studies');
  await press('Change symbol and horizon');
  await press(/^NVDA(, needs Pro)?$/);
}

/** Each way to reach a Pro feature from Home, with a text that only its destination shows. */
const ROUTES = [
  { name: 'a tile', open: () => press(/^NVDA, \$/), destination: 'Nvidia' },
  { name: 'a search', open: () => searchSymbol('nvda'), destination: 'Nvidia' },
  { name: 'a search by name', open: () => searchSymbol('nvidia'), destination: 'Nvidia' },
  { name: 'a recent symbol', open: () => press('NVDA, needs Pro'), destination: 'Nvidia' },
  { name: 'the prompt bar', open: () => press(/^Ask a question/), destination: /to an AI model/ },
  {
    name: 'the Strategy Desk',
    open: () => openFromAnalysis('Strategy Desk'),
    destination: 'Bull put spread',
  },
  {
    name: 'the What-If Desk',
    open: () => openFromAnalysis('What-If Desk'),
    destination: 'Ask advisor',
  },
  {
    name: 'the briefing',
    open: () => openFromAnalysis('Speak briefing'),
    destination: /last traded at/,
  },
  { name: 'a backtest', open: runNvdaBacktest, destination: 'NVDA case study' },
  { name: 'the track record', open: pickNvdaTrackRecord, destination: 'Track record · NVDA' },
];

describe.each(ROUTES)('without Pro, $name', ({ open, destination }) => {
  beforeEach(async () => {
    await launchApp({ settings: SETTINGS });
    await open();
  });

  it('opens the paywall instead of its destination', () => {
    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
    expect(screen.queryByText(destination, { includeHiddenElements: true })).toBeNull();
  });

  it('continues to its destination after a purchase', async () => {
    await press(BUY_BUTTON);

    expect(screen.getByText(destination)).toBeOnTheScreen();
  });
});

describe('without Pro', () => {
  it('exactly the five stock and ETF tiles are locked', async () => {
    await launchApp();

    const tiles = screen.getAllByLabelText(/%, needs Pro$/);
    const symbols = tiles.map(({ props }) => props.accessibilityLabel.split(',')[0]);
    expect(symbols).toEqual(['SPY', 'QQQ', 'NVDA', 'AAPL', 'TSLA']);
  });

  it('a symbol that is not a preset is locked', async () => {
    const { api } = await launchApp();
    await searchSymbol('MSFT');

    expect(screen.getByLabelText(BUY_BUTTON)).toBeOnTheScreen();
    expect(api.getQuote).not.toHaveBeenCalled();
  });

  it('a backtest of a stock is not stored', async () => {
    await launchApp();
    await runNvdaBacktest();

    expect(await readCaseStudies()).not.toContainEqual(expect.objectContaining({ symbol: 'NVDA' }));
  });

  it('the track record does not default to a recent stock', async () => {
    await launchApp({ settings: SETTINGS });
    await press('Case Studies');

    expect(screen.getByRole('heading', { name: 'Track record · CORN' })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('removes every lock without a restart', async () => {
    await launchApp({ settings: SETTINGS });
    await press(/^NVDA, \$/);
    await press(BUY_BUTTON);
    await press('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByLabelText(/needs Pro/)).toBeNull();
  });

  it('carries the horizon to the desk that it interrupted', async () => {
    await launchApp();
    await searchSymbol('CORN');
    await setHorizon(9);
    await press('Strategy Desk');
    await press(BUY_BUTTON);

    expect(screen.getByLabelText('Horizon')).toHaveAccessibilityValue({ text: '9 days' });
  });

  it('does not run an action whose paywall was closed', async () => {
    const { speech, setStoreState } = await launchApp({ isPro: true });
    await openFromAnalysis('Strategy Desk');
    await setStoreState({ isPro: false });
    await press('Back');
    await press('Speak briefing');
    await press('Close');
    await setStoreState({ isPro: true });
    await press('Strategy Desk');
    await setStoreState({ isPro: false });
    await press('See Pro');
    await press(BUY_BUTTON);

    expect(speech.getCurrentText()).toBeNull();
  });
});

describe('when Pro ends', () => {
  it.each([
    ['Strategy Desk', 'CORN', 'Copy ticket'],
    ['What-If Desk', 'CORN', 'Ask advisor'],
    [/^The 68% range held/, 'SPY', /^Inside 68%/],
  ])('the screen behind %s for %s locks', async (link, symbol, content) => {
    const { setStoreState } = await launchApp({ isPro: true });
    await openFromAnalysis(link, symbol);
    await setStoreState({ isPro: false });

    expect(screen.getByRole('heading', LOCK_HEADING)).toBeOnTheScreen();
    expect(screen.queryByLabelText(content)).toBeNull();
  });

  it("a stock's Analysis locks, its volatility badge included", async () => {
    const { setStoreState } = await launchApp({ isPro: true });
    await searchSymbol('SPY');
    await setStoreState({ isPro: false });

    expect(screen.getByRole('heading', LOCK_HEADING)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Bell curve|^HV30/)).toHaveLength(0);
  });

  it("a commodity's Analysis stays open", async () => {
    const { setStoreState } = await launchApp({ isPro: true });
    await searchSymbol('CORN');
    await setStoreState({ isPro: false });

    expect(screen.getByLabelText('Bell curve')).toBeOnTheScreen();
  });

  it('a locked screen stops polling', async () => {
    const { api, setStoreState } = await launchApp({ isPro: true });
    await searchSymbol('SPY');
    await setStoreState({ isPro: false });
    await advanceTime(30_000);

    expect(api.getQuote).toHaveBeenCalledTimes(1);
  });

  it('a new purchase reopens the locked desk', async () => {
    const { setStoreState } = await launchApp({ isPro: true });
    await openFromAnalysis('What-If Desk');
    await setStoreState({ isPro: false });
    await press('See Pro');
    await press(BUY_BUTTON);

    expect(screen.getByRole('button', { name: 'Ask advisor' })).toBeOnTheScreen();
  });

  it('an open prompt form closes', async () => {
    const { setStoreState } = await launchApp({ isPro: true });
    await press('Ask a question');
    await setStoreState({ isPro: false });

    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  it('the track record returns to a commodity', async () => {
    const { setStoreState } = await launchApp({ isPro: true });
    await pickNvdaTrackRecord();
    await setStoreState({ isPro: false });

    expect(screen.getByRole('heading', { name: 'Track record · CORN' })).toBeOnTheScreen();
  });
});
