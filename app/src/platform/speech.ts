import * as ExpoSpeech from 'expo-speech';

export interface Speech {
  /** Replaces any current utterance. Resolves when it ends or is stopped. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export const deviceSpeech: Speech = {
  async speak(text) {
    // Utterances queue unless the current one is stopped first.
    await ExpoSpeech.stop();
    await new Promise<void>((resolve, reject) => {
      ExpoSpeech.speak(text, {
        language: 'en-US',
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: () => ExpoSpeech.stop(),
};
