import { screen } from '@testing-library/react-native';

import { press } from '../testing/actions';
import { launchApp } from '../testing/launch-app';

function BrokenDatePicker(): never {
  throw new Error('BrokenDatePicker fails on every render');
}

describe('a render error in one screen', () => {
  beforeEach(async () => {
    await launchApp({ adapters: { DatePicker: BrokenDatePicker } });
    await press('Case Studies');
    await press('New backtest');
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await press(/^Start date/);
  });

  it('replaces that screen with a message', () => {
    expect(screen.getByRole('heading', { name: 'This screen hit a problem' })).toBeOnTheScreen();
  });

  it('is cleared by "Try again"', async () => {
    await press('Try again');

    expect(screen.getByRole('heading', { name: 'New backtest' })).toBeOnTheScreen();
  });

  it('leaves the previous screen working', async () => {
    await press('Go back');

    expect(screen.getByRole('heading', { name: 'Case Studies' })).toBeOnTheScreen();
  });
});
