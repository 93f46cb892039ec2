import { screen } from '@testing-library/react-native';

import { press } from '../../testing/actions';
import { launchApp, relaunchApp } from '../../testing/launch-app';
import { failNextWrite, STORAGE_FULL_MESSAGE } from '../../testing/storage';

const FIRST_LAUNCH = { settings: { disclaimerAcceptedAt: null } };

it('offers no control but acceptance on first launch', async () => {
  await launchApp(FIRST_LAUNCH);

  expect(screen.getByText('Research and education only')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('sends no request before acceptance', async () => {
  const { api } = await launchApp(FIRST_LAUNCH);

  expect(api.getQuotes).not.toHaveBeenCalled();
  expect(api.getHistory).not.toHaveBeenCalled();
});

it('opens Home after acceptance', async () => {
  await launchApp(FIRST_LAUNCH);
  await press('I understand');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('returns on each launch until it is accepted', async () => {
  await launchApp(FIRST_LAUNCH);
  await relaunchApp();

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it('remembers the acceptance after a relaunch', async () => {
  await launchApp(FIRST_LAUNCH);
  await press('I understand');
  await relaunchApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens Home with a warning when the acceptance cannot be stored', async () => {
  await launchApp(FIRST_LAUNCH);
  failNextWrite();
  await press('I understand');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FULL_MESSAGE);
});
