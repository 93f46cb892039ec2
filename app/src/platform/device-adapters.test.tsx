import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { shareAsync } from 'expo-sharing';
import * as ExpoSpeech from 'expo-speech';
import { Appearance, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureView } from './capture';
import { createDeviceAdapters } from './device-adapters';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));

const { billing, network, sharing, speech, setNativeColorScheme } =
  createDeviceAdapters('https://api.invalid');

describe('speech', () => {
  function mockUtterance(finish: (options: ExpoSpeech.SpeechOptions) => void): void {
    jest.mocked(ExpoSpeech.speak).mockImplementation((_text, options = {}) => finish(options));
  }

  it('uses an English voice', async () => {
    mockUtterance(({ onDone }) => onDone?.());
    await speech.speak('Corn');

    expect(ExpoSpeech.speak).toHaveBeenCalledWith(
      'Corn',
      expect.objectContaining({ language: 'en-US' }),
    );
  });

  it('stops the current utterance before it starts another', async () => {
    mockUtterance(({ onDone }) => onDone?.());
    const utterance = speech.speak('Corn');

    expect(ExpoSpeech.stop).toHaveBeenCalledTimes(1);
    expect(ExpoSpeech.speak).not.toHaveBeenCalled();
    await utterance;
  });

  it('resolves when the utterance is stopped', async () => {
    mockUtterance(({ onStopped }) => onStopped?.());

    await expect(speech.speak('Corn')).resolves.toBeUndefined();
  });

  it('rejects when the synthesizer fails', async () => {
    mockUtterance(({ onError }) => onError?.(new Error('No voice is installed')));

    await expect(speech.speak('Corn')).rejects.toThrow('No voice is installed');
  });

  it('stops the synthesizer', async () => {
    await speech.stop();

    expect(ExpoSpeech.stop).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  it.each(['/cache/card.png', 'file:///cache/card.png'])('shares %s as a PNG URL', async (uri) => {
    await sharing.shareImage(uri);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  it('captures 1200 pixels of width, which iOS takes in points', async () => {
    const view = { current: null };
    await captureView(view, 4 / 5);

    // The test device has three pixels per point.
    const size =
      Platform.OS === 'ios' ? { width: 400, height: 500 } : { width: 1200, height: 1500 };
    expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', ...size });
  });
});

describe('network', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports an isConnected of %p as an isOnline of %p', (isConnected, isOnline) => {
    const listener = jest.fn();
    network.subscribe(listener);
    jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  it('turns off the reachability requests to a third party', () => {
    network.subscribe(jest.fn());

    expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it('unsubscribes from the device', () => {
    const unsubscribe = jest.fn();
    jest.mocked(addEventListener).mockReturnValueOnce(unsubscribe);
    network.subscribe(jest.fn())();

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});

it('treats the store as unreachable without the native billing module', async () => {
  await expect(billing.purchasePro()).rejects.toThrow(/not part of this build/);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('passes the theme %p to the platform as %p', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  setNativeColorScheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
