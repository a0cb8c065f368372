import type { Voice } from './types';

const { speechSynthesis } = globalThis as Partial<typeof globalThis>;
// A browser begins to load its voices when first asked for them.
speechSynthesis?.getVoices();

export const voice: Voice = {
  async say(text, language) {
    // Other voices send the text to the browser's maker.
    const found = speechSynthesis
      ?.getVoices()
      .find(({ lang, localService }) => localService && lang.split(/[-_]/)[0] === language);
    if (!found) return false;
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
  stop: () => speechSynthesis?.cancel(),
};
