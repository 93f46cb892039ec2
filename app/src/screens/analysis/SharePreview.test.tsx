import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, press, searchSymbol } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { launchApp, type TestApp } from '../../testing/launch-app';

const DRAW_TIMEOUT_MS = 1000;

let app: TestApp;

async function shareCard(): Promise<void> {
  await press('Share card');
  const layout = { width: 360, height: 450 };
  fireEvent(screen.getByTestId('share-card'), 'layout', { nativeEvent: { layout } });
  await advanceTime(DRAW_TIMEOUT_MS);
}

beforeEach(async () => {
  app = await launchApp();
  await searchSymbol('CORN');
});

it('opens the share sheet once with the captured image', async () => {
  await shareCard();

  expect(app.shareImage.mock.calls).toEqual([['/cache/card.png']]);
});

it('puts the figures and the disclaimer on the card', async () => {
  await shareCard();

  expect(screen.getByTestId('share-card')).toHaveTextContent(
    /CORN\$100\.00.*94\.43 – 105\.90.*Educational, not advice/,
  );
});

it('leaves the note off the card', async () => {
  await press('Save setup');
  await enterText(/^Note/, 'My private note');
  await press('Save');
  await shareCard();

  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/private/);
});

it('shares nothing before the card has a layout', async () => {
  await press('Share card');
  await advanceTime(DRAW_TIMEOUT_MS);

  expect(app.shareImage).not.toHaveBeenCalled();
});

it('reports a failure', async () => {
  app.shareImage.mockRejectedValue(new Error('Sharing is unavailable'));
  await shareCard();

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
});

it('shares again on request', async () => {
  await shareCard();
  await press('Share again');
  await advanceTime(DRAW_TIMEOUT_MS);

  expect(app.shareImage).toHaveBeenCalledTimes(2);
});
