import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { press, runAccessibilityAction, searchSymbol, setHorizon } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { createFakeApi } from '../../testing/fake-api';
import { scrubCurve } from '../../testing/gestures';
import { launchApp, type LaunchOptions, type TestApp } from '../../testing/launch-app';
import { createCloses } from '../../testing/market-fixtures';

/** The x coordinate of spot on a curve that is 326 points wide. */
const SPOT_X = 163;

async function openAnalysis(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await searchSymbol('CORN');
  return app;
}

/** The readout changes on the UI thread, so its text is not in the rendered props. */
function getReadout(name: 'below' | 'strike' | 'above'): string {
  return screen.getByTestId(`readout-${name}`).props.jestAnimatedProps.value.text;
}

describe('figures', () => {
  it('shows the price and the quote time in New York', async () => {
    await openAnalysis();

    expect(screen.getByText('$100.00')).toBeOnTheScreen();
    expect(screen.getByText(/^10:00\sAM ET$/)).toBeOnTheScreen();
  });

  it('shows HV30 with its risk status', async () => {
    const api = createFakeApi();
    const closes = createCloses()
      .slice(-31)
      .map(({ date }, index) => ({ date, close: 100 + (index % 2) }));
    api.setMarket('CORN', { closes });
    await openAnalysis({ api });

    expect(screen.getByRole('button', { name: 'HV30 16.07% · Calm' })).toBeOnTheScreen();
  });

  it('shows the 1σ and 2σ bands', async () => {
    await openAnalysis();

    expect(screen.getByLabelText(/68%: \$94\.43 – \$105\.90/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/95%: \$89\.17 – \$112\.15/)).toBeOnTheScreen();
  });

  it('moves the bands with a new quote', async () => {
    const { api } = await openAnalysis();
    api.setMarket('CORN', { price: 110 });
    await advanceTime(15_000);

    expect(screen.getByLabelText(/68%: \$103\.87 – \$116\.49/)).toBeOnTheScreen();
  });

  it('explains a term when its row is pressed', async () => {
    await openAnalysis();
    await press(/68%: /);

    expect(screen.getByText(/one standard deviation/)).toBeOnTheScreen();
  });
});

describe('horizon', () => {
  it('redraws the bands without a request', async () => {
    const { api } = await openAnalysis();
    jest.clearAllMocks();
    await setHorizon(7);

    expect(screen.getByLabelText(/68%: \$97\.27 – \$102\.81/)).toBeOnTheScreen();
    expect(api.getQuote).not.toHaveBeenCalled();
    expect(api.getHistory).not.toHaveBeenCalled();
  });

  it.each([
    [30, 'increment', '31 days'],
    [60, 'increment', '60 days'],
    [1, 'decrement', '1 day'],
  ])("goes from %i on a screen reader's %s to %s", async (days, actionName, text) => {
    await openAnalysis();
    await setHorizon(days);
    await runAccessibilityAction('Horizon', actionName);

    expect(screen.getByRole('adjustable', { name: 'Horizon' })).toHaveAccessibilityValue({ text });
  });

  it('shows both dates when the curve ends before expiration', async () => {
    await openAnalysis();
    await setHorizon(5);

    expect(screen.getByText(/Curve ends Mon, Jan 18/)).toBeOnTheScreen();
    expect(screen.getByText(/Expires Fri, Jan 22/)).toBeOnTheScreen();
  });

  it('moves to the expiration date with "Match expiration"', async () => {
    await openAnalysis();
    await setHorizon(5);
    await press('Match expiration');

    expect(screen.getByLabelText('Horizon')).toHaveAccessibilityValue({ text: '9 days' });
  });

  it('expires on Thursday when Friday is a holiday', async () => {
    await openAnalysis({ now: '2027-02-24T15:00:00Z' });
    await setHorizon(30);

    expect(screen.getByText(/Expires Thu, Mar 25/)).toBeOnTheScreen();
  });
});

describe('dates', () => {
  it('are tested in Los Angeles on iOS and in Tokyo on Android', () => {
    const offsetHours = -new Date('2027-01-13').getTimezoneOffset() / 60;

    expect(offsetHours).toBe(Platform.OS === 'ios' ? -8 : 9);
  });

  it.each([
    ['Tokyo is a day ahead', '2027-01-14T01:30:00Z'],
    ['Los Angeles is a day behind', '2027-01-13T05:30:00Z'],
  ])('count from the date in New York when %s', async (_name, now) => {
    await openAnalysis({ now });
    await setHorizon(37);

    expect(screen.getByText(/Expires Fri, Feb 19/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Match expiration')).toBeNull();
  });

  it('advance when midnight passes in New York', async () => {
    await openAnalysis({ now: '2027-01-14T04:59:50Z' });
    expect(screen.getByText(/Expires Fri, Feb 12/)).toBeOnTheScreen();
    await advanceTime(30_000);

    expect(screen.getByText(/Expires Tue, Feb 16/)).toBeOnTheScreen();
  });

  it('bring in the new close when midnight passes in New York', async () => {
    const { api } = await openAnalysis({ now: '2027-01-14T04:59:50Z' });
    api.setMarket('CORN', { closes: createCloses({ lastDate: '2027-01-13', hv30: 0.3 }) });
    await advanceTime(30_000);

    expect(screen.getByLabelText('HV30 30.00% · Normal')).toBeOnTheScreen();
  });

  it('advance as soon as the app returns on a later day', async () => {
    const { setAppState } = await openAnalysis();
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-20T15:00:00Z'));
    await setAppState('active');

    expect(screen.getByText(/Expires Fri, Feb 19/)).toBeOnTheScreen();
  });
});

describe('scrubbing', () => {
  it('shows the odds on each side of the strike under the finger', async () => {
    await openAnalysis({ settings: { riskFreeRate: 0 } });
    await scrubCurve([SPOT_X, SPOT_X + 9]);

    expect(getReadout('strike')).toBe('$101.00');
    expect(getReadout('above')).toBe('42.0%');
    expect(getReadout('below')).toBe('58.0%');
  });

  it('gives one haptic per strike, not per move', async () => {
    await openAnalysis();
    await scrubCurve([SPOT_X, SPOT_X + 1, SPOT_X + 8, SPOT_X + 9, SPOT_X + 10]);

    expect(selectionAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['increment', 'Strike $101.00: 44.5% above, 55.5% below'],
    ['decrement', 'Strike $99.00: 58.4% above, 41.6% below'],
  ])("announces the odds after a screen reader's %s", async (actionName, expected) => {
    await openAnalysis();
    await runAccessibilityAction('Bell curve', actionName);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
  });
});
