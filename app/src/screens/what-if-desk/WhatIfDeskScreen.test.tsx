import { screen } from '@testing-library/react-native';

import type { Advice } from '../../api/generated';
import { enterText, press, searchSymbol, setHorizon } from '../../testing/actions';
import { createDeferred } from '../../testing/deferred';
import { launchApp, type TestApp } from '../../testing/launch-app';
import { readSetups } from '../../testing/storage';

function createAdvice(name: string): Advice {
  const legs = [
    { side: 'buy', optionType: 'call', strike: 100 },
    { side: 'sell', optionType: 'call', strike: 105 },
  ] as const;
  return { structures: [{ name, legs: [...legs], rationale: 'It gains if the price rises.' }] };
}

let app: TestApp;

beforeEach(async () => {
  app = await launchApp({ isPro: true });
  await searchSymbol('SPY');
  await press('What-If Desk');
});

describe('odds', () => {
  it('of settling above and of touching a resistance', async () => {
    await enterText('Resistance', '105');

    expect(screen.getByLabelText('20.8% settles above $105')).toBeOnTheScreen();
    expect(screen.getByLabelText('40.7% touches $105')).toBeOnTheScreen();
  });

  it('of settling below a support', async () => {
    await press('Below support');
    await enterText('Support', '95');

    expect(screen.getByLabelText('17.6% settles below $95')).toBeOnTheScreen();
  });

  it('of settling in a range', async () => {
    await press('In range');
    await enterText('Low', '95');
    await enterText('High', '105');

    expect(screen.getByLabelText('61.6% settles in $95 – $105')).toBeOnTheScreen();
  });

  it('of a level with a decimal comma', async () => {
    await enterText('Resistance', '91,5');

    expect(screen.getByLabelText('94.4% settles above $91.50')).toBeOnTheScreen();
  });
});

describe('structures', () => {
  it.each([
    ['Above resistance', 'Bull call spread'],
    ['Below support', 'Bear put spread'],
    ['In range', 'Iron condor'],
  ])('for "%s" start with the spread "%s"', async (scenario, name) => {
    await press(scenario);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('show the dollar Greeks of the call', async () => {
    await press('Call');

    expect(screen.getByLabelText(/^Delta: \+\$53\.71/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Theta: −\$4\.43/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Vega: \+\$11\.39/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Gamma: \+\$6\.93/)).toBeOnTheScreen();
  });

  it('are compared side by side', async () => {
    await enterText('Resistance', '105');

    expect(screen.getByLabelText('Cost: Call $247, Put $210, Spread $175')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('P/L at $105: Call +$253, Put −$210, Spread +$325'),
    ).toBeOnTheScreen();
  });

  it('let the put be saved', async () => {
    await press('Put');
    await press('Save setup');
    await press('Save');

    expect(await readSetups()).toMatchObject([{ strategy: 'put', longStrike: 100, maxLoss: 210 }]);
  });
});

describe('invalid input', () => {
  it.each(['126', '79', '', 'abc'])('of %p names the range and keeps the text', async (text) => {
    await enterText('Resistance', text);

    expect(screen.getByRole('alert')).toHaveTextContent(/from \$79\.51 to \$125\.77/);
    expect(screen.getByLabelText('Resistance')).toHaveDisplayValue(text);
  });

  it('includes a range whose low equals its high', async () => {
    await press('In range');
    await enterText('Low', '105');
    await enterText('High', '105');

    expect(screen.getByRole('alert')).toHaveTextContent(/low must be below the high/);
  });

  it('includes a level that the slider puts out of range, which is kept', async () => {
    await enterText('Resistance', '110');
    await setHorizon(1);

    expect(screen.getByRole('alert')).toHaveTextContent(/from \$95\.90 to \$104\.27/);
    expect(screen.getByLabelText('Resistance')).toHaveDisplayValue('110');
  });

  it('disables the advisor', async () => {
    await enterText('Resistance', '126');

    expect(screen.getByRole('button', { name: 'Ask advisor' })).toBeDisabled();
  });
});

describe('the advisor', () => {
  it('receives the thesis and nothing else', async () => {
    await enterText('Resistance', '105');
    await press('Ask advisor');

    expect(app.api.getAdvice).toHaveBeenCalledWith({
      symbol: 'SPY',
      scenario: 'aboveResistance',
      levels: [105],
      days: 30,
      hv30: expect.closeTo(0.2, 6),
    });
  });

  it("shows each structure with the engine's figures and the disclaimer", async () => {
    app.api.getAdvice.mockResolvedValue(createAdvice('Call vertical'));
    await press('Ask advisor');

    expect(screen.getByRole('heading', { name: 'Call vertical' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Cost: $175')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chance of profit: 39.5%')).toBeOnTheScreen();
    expect(screen.getByText('Educational, not advice.')).toBeOnTheScreen();
  });

  it('falls back to the local Strategy Desk result', async () => {
    await press('Ask advisor');

    expect(screen.getByText(/advisor is unavailable.*local Strategy Desk/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Max loss: −$486')).toBeOnTheScreen();
    expect(screen.getByText('Educational, not advice.')).toBeOnTheScreen();
  });

  it('gives being offline as the reason for the fallback', async () => {
    await app.setOffline(true);
    await press('Ask advisor');

    expect(screen.getByText(/You're offline.*local Strategy Desk/)).toBeOnTheScreen();
  });

  it('is asked again after a failure', async () => {
    await press('Ask advisor');
    await press('Close');
    app.api.getAdvice.mockResolvedValue(createAdvice('Call vertical'));
    await press('Ask advisor');

    expect(screen.getByRole('heading', { name: 'Call vertical' })).toBeOnTheScreen();
  });

  it('is not asked twice about the same thesis', async () => {
    app.api.getAdvice.mockResolvedValue(createAdvice('Call vertical'));
    await press('Ask advisor');
    await press('Close');
    await press('Ask advisor');

    expect(app.api.getAdvice).toHaveBeenCalledTimes(1);
  });

  it('clears old advice when the thesis changes', async () => {
    app.api.getAdvice.mockResolvedValueOnce(createAdvice('Old advice'));
    app.api.getAdvice.mockReturnValueOnce(new Promise(() => undefined));
    await press('Ask advisor');
    await press('Close');
    await enterText('Resistance', '110');
    await press('Ask advisor');

    expect(screen.getByText(/^Asking about SPY above \$110/)).toBeOnTheScreen();
    expect(screen.queryByText('Old advice')).toBeNull();
  });

  it('ignores a late reply about an earlier thesis', async () => {
    const lateReply = createDeferred<Advice>();
    app.api.getAdvice.mockReturnValueOnce(lateReply.promise);
    app.api.getAdvice.mockResolvedValueOnce(createAdvice('New advice'));
    await press('Ask advisor');
    await press('Close');
    await enterText('Resistance', '110');
    await press('Ask advisor');
    await lateReply.resolve(createAdvice('Old advice'));

    expect(screen.getByRole('heading', { name: 'New advice' })).toBeOnTheScreen();
  });
});
