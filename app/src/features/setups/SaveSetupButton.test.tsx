import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, press, searchSymbol } from '../../testing/actions';
import { advanceTime, flushUpdates } from '../../testing/clock';
import { launchApp, relaunchApp, type TestApp } from '../../testing/launch-app';
import { failNextWrite, readSetups, STORAGE_FULL_MESSAGE } from '../../testing/storage';

const NOTE_FIELD = /^Note/;

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  await searchSymbol('CORN');
});

it('lists the setup in Saved after a relaunch', async () => {
  await press('Save setup');
  await press('Save');
  await relaunchApp();
  await press('Saved');

  expect(screen.getByLabelText(/^CORN, .*Jan 13, 2027 · 30 days/)).toBeOnTheScreen();
});

it('confirms the save and closes the sheet', async () => {
  await press('Save setup');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Setup saved/);
  expect(screen.queryByLabelText(NOTE_FIELD)).toBeNull();
});

it('saves once on a double tap', async () => {
  await press('Save setup');
  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await readSetups()).toHaveLength(1);
});

it('stores a second save as a new setup without the first note', async () => {
  await press('Save setup');
  await enterText(NOTE_FIELD, 'First');
  await press('Save');
  await press('Save setup');
  await press('Save');

  expect(await readSetups()).toMatchObject([{ note: 'First' }, { note: '' }]);
});

it('saves the figures from when the sheet opened', async () => {
  await press('Save setup');
  app.api.setMarket('CORN', { price: 110 });
  await advanceTime(15_000);
  await press('Save');

  expect(await readSetups()).toMatchObject([{ spot: 100 }]);
});

it('warns when the price is from an earlier trading day', async () => {
  await relaunchApp({ isOffline: true, now: '2027-01-15T15:00:00Z' });
  await searchSymbol('CORN');
  await press('Save setup');

  expect(screen.getByText(/uses the price from Jan 13/)).toBeOnTheScreen();
});

describe('without a global crypto, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

  beforeEach(() => void Reflect.deleteProperty(globalThis, 'crypto'));
  afterEach(() => void (descriptor && Object.defineProperty(globalThis, 'crypto', descriptor)));

  it('stores the setup', async () => {
    await press('Save setup');
    await press('Save');

    expect(globalThis.crypto).toBeUndefined();
    expect(await readSetups()).toHaveLength(1);
  });
});

describe('a note', () => {
  beforeEach(() => press('Save setup'));

  it('of 200 characters is stored', async () => {
    await enterText(NOTE_FIELD, 'n'.repeat(200));
    await press('Save');

    expect(await readSetups()).toMatchObject([{ note: 'n'.repeat(200) }]);
  });

  it('of 201 characters is refused and kept', async () => {
    await enterText(NOTE_FIELD, 'n'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent(/200 characters/);
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('n'.repeat(201));
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('survives closing the sheet', async () => {
    await enterText(NOTE_FIELD, 'Harvest report');
    await press('Close');
    await press('Save setup');

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Harvest report');
  });
});

describe('when storage is full', () => {
  beforeEach(async () => {
    await press('Save setup');
    await enterText(NOTE_FIELD, 'Harvest report');
    failNextWrite();
    await press('Save');
  });

  it('shows the failure and keeps the note', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FULL_MESSAGE);
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Harvest report');
  });

  it('does not list the setup', async () => {
    await press('Close');
    await press('Back');
    await press('Saved');

    expect(screen.getByText(/^No saved setups yet/)).toBeOnTheScreen();
  });

  it('saves on the next attempt', async () => {
    await press('Save');

    expect(await readSetups()).toMatchObject([{ note: 'Harvest report' }]);
  });
});
