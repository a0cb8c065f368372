import type { Voice } from './types';

const { speechSynthesis } = globalThis as Partial<typeof globalThis>;
const VOICES_PATIENCE_MS = 1_000;

/** A browser begins to load its voices when first asked for them. */
async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis?.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICES_PATIENCE_MS);
    });
  }
  return speechSynthesis?.getVoices() ?? [];
}

let stops = 0;

export const voice: Voice = {
  async say(text, language) {
    const stopsBefore = stops;
    // Other voices send the text to the browser's maker.
    const found = (await listVoices()).find(
      ({ lang, localService }) => localService && lang.split(/[-_]/)[0] === language,
    );
    if (!found) return false;
    if (stops > stopsBefore) return true;
    speechSynthesis?.cancel();
    return new Promise((resolve) => {
      const onEnd = () => resolve(true);
      speechSynthesis?.speak(
        Object.assign(new SpeechSynthesisUtterance(text), {
          voice: found,
          lang: found.lang,
          onend: onEnd,
          onerror: onEnd,
        }),
      );
    });
  },
  stop() {
    stops += 1;
    speechSynthesis?.cancel();
  },
};
