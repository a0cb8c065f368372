import { useEffect, useState } from 'react';
import { useTranslation } from '@/i18n/words';
import { voice } from '@/platform/voice';
import { useToast } from '@/ui';

/** Reads text aloud in the app's language, until the screen goes. */
export function useVoice() {
  const { t, language } = useTranslation();
  const toast = useToast();
  const [isSpeaking, setIsSpeaking] = useState(false);
  useEffect(() => (isSpeaking ? voice.stop : undefined), [isSpeaking]);

  function say(text: string, ifNoVoice = t('help.noVoice')) {
    setIsSpeaking(true);
    void voice.say(text, language).then((wasSaid) => {
      setIsSpeaking(false);
      if (!wasSaid) toast({ text: ifNoVoice, icon: 'silent' });
    });
  }

  return { isSpeaking, say, stop: () => setIsSpeaking(false) };
}
