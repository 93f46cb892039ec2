import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { enterText, press, searchSymbol, setHorizon, type Scope } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { createFakeApi, type FakeApi } from '../../testing/fake-api';
import { launchApp } from '../../testing/launch-app';
import { createCloses } from '../../testing/market-fixtures';
import { readSetups } from '../../testing/storage';

const CREDIT_FIELD = 'Credit per share';

const getBullPut = (): Scope => within(screen.getByTestId('spread-bullPut'));
const getBearCall = (): Scope => within(screen.getByTestId('spread-bearCall'));

async function openDesk(api = createFakeApi(), now?: string): Promise<FakeApi> {
  await launchApp({ isPro: true, api, now });
  await searchSymbol('SPY');
  await press('Strategy Desk');
  return api;
}

function createApi(price: number, hv30: number): FakeApi {
  const api = createFakeApi();
  api.setMarket('SPY', { price, closes: createCloses({ price, hv30 }) });
  return api;
}

describe('blueprints', () => {
  it('start from the 90% boundaries', async () => {
    await openDesk();

    expect(screen.getByLabelText(/boundary \$92\.92.*boundary \$107\.62/)).toBeOnTheScreen();
  });

  it('include a bull put spread', async () => {
    await openDesk();

    const card = getBullPut();
    expect(card.getByLabelText(/^Sell 1 × Feb 12 \$92 put/)).toBeOnTheScreen();
    expect(card.getByLabelText(/^Buy 1 × Feb 12 \$87 put/)).toBeOnTheScreen();
    expect(card.getByLabelText('Est. credit: +$14')).toBeOnTheScreen();
    expect(card.getByLabelText('Max loss: −$486')).toBeOnTheScreen();
    expect(card.getByLabelText('Breakeven: $91.86')).toBeOnTheScreen();
    expect(card.getByLabelText('Chance of profit: 93.5%')).toBeOnTheScreen();
  });

  it('include a bear call spread', async () => {
    await openDesk();

    const card = getBearCall();
    expect(card.getByLabelText(/^Sell 1 × Feb 12 \$108 call/)).toBeOnTheScreen();
    expect(card.getByLabelText(/^Buy 1 × Feb 12 \$113 call/)).toBeOnTheScreen();
    expect(card.getByLabelText('Max loss: −$476')).toBeOnTheScreen();
    expect(card.getByLabelText('Chance of profit: 91.1%')).toBeOnTheScreen();
  });

  it('follow the width and the contract count', async () => {
    await openDesk(createApi(552.18, 0.182));
    await press('$10');
    await enterText('Contracts', '2');
    await press('Increase contracts');

    expect(getBullPut().getByLabelText(/^Buy 3 × Feb 12 \$505 put/)).toBeOnTheScreen();
    expect(getBullPut().getByLabelText('Max loss: −$2,823')).toBeOnTheScreen();
  });

  it('are priced to expiration when the horizon ends earlier', async () => {
    await openDesk(createFakeApi(), '2027-01-11T15:00:00Z');
    await setHorizon(1);

    expect(getBullPut().getByLabelText(/^Sell 1 × Jan 15 \$98 put/)).toBeOnTheScreen();
    expect(getBullPut().getByLabelText('Chance of profit: 85.7%')).toBeOnTheScreen();
  });

  it('warn when the contract runs much longer than the horizon', async () => {
    await openDesk();
    await setHorizon(5);

    expect(screen.getByText(/are for 5 days\. These contracts run 9 days/)).toBeOnTheScreen();
  });

  it('offer no spread whose long strike would be negative', async () => {
    await openDesk(createApi(5, 0.25));
    await press('$5');

    expect(getBullPut().getByText('No viable credit at this width')).toBeOnTheScreen();
    expect(getBullPut().queryByLabelText('Save setup')).toBeNull();
  });

  it('mark a long strike that is off the increment', async () => {
    await openDesk();
    await press('$2.50');

    expect(getBullPut().getByText(/\$89\.50 strike may not be listed/)).toBeOnTheScreen();
  });

  it('copy the order as text', async () => {
    await openDesk();
    await press('Copy ticket', getBullPut());

    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringMatching(/Sell to open 1 SPY Feb 12, 2027 \$92 put\nBuy to open 1 .* \$87 put/),
    );
  });
});

describe('an invalid contract count', () => {
  it.each(['0', '101', '1.5'])('of %p gets a message and keeps the text', async (text) => {
    await openDesk();
    await enterText('Contracts', text);

    expect(screen.getByRole('alert')).toHaveTextContent(/1 to 100/);
    expect(screen.getByLabelText('Contracts')).toHaveDisplayValue(text);
  });

  it('disables saving and copying', async () => {
    await openDesk();
    await enterText('Contracts', '101');

    expect(getBullPut().getByLabelText('Save setup')).toBeDisabled();
    expect(getBullPut().getByLabelText('Copy ticket')).toBeDisabled();
  });
});

describe("the broker's price", () => {
  let api: FakeApi;

  beforeEach(async () => {
    api = await openDesk();
    await press(/^Check your broker/, getBullPut());
  });

  it("has an expected value of zero at the model's credit", () => {
    expect(screen.getByLabelText('Expected value: $0')).toBeOnTheScreen();
  });

  it('steps the short strike', async () => {
    await press('Increase short strike');

    expect(getBullPut().getByLabelText(/^Sell 1 × Feb 12 \$93 put/)).toBeOnTheScreen();
  });

  it.each(['5', '0', 'abc'])('refuses a credit of %p and keeps the text', async (text) => {
    await enterText(CREDIT_FIELD, text);

    expect(screen.getByRole('alert')).toHaveTextContent(/from \$0\.01 to \$4\.99/);
    expect(screen.getByLabelText(CREDIT_FIELD)).toHaveDisplayValue(text);
    expect(getBullPut().getByLabelText('Save setup')).toBeDisabled();
  });

  describe('with a credit of $0.50', () => {
    beforeEach(() => enterText(CREDIT_FIELD, '0.50'));

    it('sets the max loss, breakeven and chance of profit', () => {
      expect(getBullPut().getByLabelText('Max loss: −$450')).toBeOnTheScreen();
      expect(getBullPut().getByLabelText('Breakeven: $91.50')).toBeOnTheScreen();
      expect(getBullPut().getByLabelText('Chance of profit: 94.4%')).toBeOnTheScreen();
    });

    it('shows whether the credit pays for the risk', () => {
      expect(screen.getByLabelText('Expected value: +$36')).toBeOnTheScreen();
      expect(screen.getByLabelText('Return on risk: 11.1%')).toBeOnTheScreen();
      expect(screen.getByLabelText('Chance of max loss: 0.7%')).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Wins erased.*: 9\.0$/)).toBeOnTheScreen();
    });

    it('is saved with the setup', async () => {
      await press('Save setup', getBullPut());
      await press('Save');

      expect(await readSetups()).toMatchObject([
        { strategy: 'bullPut', estCredit: 0.5, isBrokerCredit: true, maxLoss: 450 },
      ]);
    });

    it('keeps its strike when the quote moves', async () => {
      api.setMarket('SPY', { price: 103 });
      await advanceTime(15_000);

      expect(getBullPut().getByLabelText(/^Sell 1 × Feb 12 \$92 put/)).toBeOnTheScreen();
      expect(getBullPut().getByLabelText('Credit: +$50')).toBeOnTheScreen();
    });

    it('stays when the contract count changes', async () => {
      await press('Increase contracts');

      expect(getBullPut().getByLabelText('Credit: +$100')).toBeOnTheScreen();
    });

    it.each([
      ['width', () => press('$10')],
      ['short strike', () => press('Decrease short strike')],
      ['expiration', () => setHorizon(37)],
    ])('is cleared when the %s changes', async (_name, changeContract) => {
      await changeContract();

      expect(screen.getByLabelText(CREDIT_FIELD)).toHaveDisplayValue('');
      expect(getBullPut().getByLabelText(/^Est\. credit/)).toBeOnTheScreen();
    });

    it('is cleared by Reset', async () => {
      await press(/^Reset/);

      expect(getBullPut().getByLabelText('Est. credit: +$14')).toBeOnTheScreen();
    });
  });
});
