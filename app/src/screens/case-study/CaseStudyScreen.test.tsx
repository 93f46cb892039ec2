import { screen } from '@testing-library/react-native';

import { press } from '../../testing/actions';
import { launchApp } from '../../testing/launch-app';
import { WHEAT_CASE_STUDY } from '../../testing/record-fixtures';
import { readCaseStudies, storeCaseStudy } from '../../testing/storage';

const CASE_STUDY = { ...WHEAT_CASE_STUDY, symbol: 'TSLA' };

describe('a case study of a stock, offline and without Pro', () => {
  beforeEach(async () => {
    await storeCaseStudy(CASE_STUDY);
    await launchApp({ isOffline: true });
    await press('Case Studies');
    await press(/^TSLA backtest/);
  });

  it('shows the settlement', () => {
    expect(screen.getByLabelText('Settled: $107.00')).toBeOnTheScreen();
    expect(screen.getByText('+7.00%')).toBeOnTheScreen();
  });

  it('shows whether each band held', () => {
    expect(screen.getByLabelText('68% band: $94.43 – $105.90, Missed')).toBeOnTheScreen();
    expect(screen.getByLabelText('90% boundaries: $92.92 – $107.62, Held')).toBeOnTheScreen();
  });

  it('says that both boundaries hold together 80% of the time', () => {
    expect(screen.getByLabelText(/80% for both/)).toBeOnTheScreen();
  });

  it('returns to the list after deletion', async () => {
    await press('Delete case study');

    expect(screen.getByRole('tab', { name: 'Case Studies' })).toBeSelected();
    expect(await readCaseStudies()).toEqual([]);
  });

  it('is restored by Undo', async () => {
    await press('Delete case study');
    await press('Undo');

    expect(await readCaseStudies()).toEqual([CASE_STUDY]);
  });
});
