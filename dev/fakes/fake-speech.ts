import type { Speech } from '@corridor/app/src/platform/speech';

const DURATION_PER_CHARACTER_MS = 60;

export interface FakeSpeech extends Speech {
  /** Null when silent. */
  getCurrentText(): string | null;
}

/** Makes no sound, but takes about as long as speaking the text. */
export function createFakeSpeech(): FakeSpeech {
  let utterance: { text: string; finish: () => void } | null = null;
  return {
    getCurrentText: () => utterance?.text ?? null,
    stop: async () => utterance?.finish(),
    speak(text) {
      utterance?.finish();
      return new Promise((resolve) => {
        const timeout = setTimeout(finish, text.length * DURATION_PER_CHARACTER_MS);
        function finish(): void {
          clearTimeout(timeout);
          utterance = null;
          resolve();
        }
        utterance = { text, finish };
      });
    },
  };
}
