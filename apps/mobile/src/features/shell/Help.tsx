import { audioFileId, readPrompt, ServerError } from '@obt/sync';
import { useState } from 'react';
import { useMe, usePlayback, useServices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { useVoice } from '@/shared/useVoice';
import { Pebble, size, Tap, type HelpTopic } from '@/ui';

interface Recorded {
  isPlaying: boolean;
  /** False if there is none to play. */
  play(): Promise<boolean>;
  stop(): void;
}

/** Says what to do on this screen. Without a recording or a voice, it shows the words. */
export function Help({ topic, recorded }: { topic: HelpTopic; recorded?: Recorded }) {
  const { t } = useTranslation();
  const { isSpeaking, say, stop } = useVoice();
  const isOn = isSpeaking || recorded?.isPlaying;

  async function press() {
    stop();
    recorded?.stop();
    if (!isOn && !(await recorded?.play())) say(t(`prompt.${topic}`), t(`prompt.${topic}`));
  }

  const shape = { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' } as const;
  return (
    <Tap label={t(isOn ? 'help.stop' : 'help.button')} onPress={press} style={shape}>
      <Pebble icon={isOn ? 'stop' : 'question'} size={size.touch - 10} lit />
    </Tap>
  );
}

/** In the team's own language, where a coordinator has recorded it. */
export function TeamHelp({ topic }: { topic: HelpTopic }) {
  const { phone, player } = useServices();
  const me = useMe();
  const [takeId, setTakeId] = useState('');

  async function play() {
    const found = await readPrompt(phone.db, me, topic);
    if (!found) return false;
    try {
      await phone.fetchAudio(me, found.scopeId, found.take);
    } catch (error) {
      if (error instanceof ServerError) return false;
      throw error;
    }
    setTakeId(found.take.id);
    await player.play(audioFileId(me.orgId, found.take.id), 0);
    return true;
  }

  const isPlaying = usePlayback(takeId)?.playing ?? false;
  return <Help topic={topic} recorded={{ isPlaying, play, stop: () => player.pause() }} />;
}
