import type { Range, Take } from '@obt/rules';
import { audioFileId, failedWith, isRecording } from '@obt/sync';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import {
  serverErrorText,
  useArrivedShare,
  useAudioPlace,
  useMe,
  useNameOf,
  usePlayback,
  useServices,
  useWatched,
  useWaveform,
} from '@/data';
import { formatDuration } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import {
  BAR_TEXT_SCALE,
  Chip,
  Column,
  IconButton,
  MostTextScale,
  ProgressBar,
  Row,
  size,
  Text,
  usePalette,
  useToast,
  Waveform,
} from '@/ui';
import { useKeys } from '../desktop';

const BARS = 36;
const BACK_MS = 5_000;
const SEEK_SLACK_MS = 100;

interface Props {
  /** What it is, for those who can't see it. */
  label: string;
  passageId: string;
  take: Pick<Take, 'id' | 'audio'> & Partial<Pick<Take, 'uploaded' | 'authorId'>>;
  /** Downloads the audio without being asked. */
  eager?: boolean;
  /** Plays only this part. */
  range?: Range;
  /** Moments to show on the waveform. */
  marksMs?: number[];
  /** For the keyboard's P. */
  onPin?(positionMs: number): void;
  /** Under the waveform, given the position once it has begun to play. */
  children?(positionMs: number | undefined): ReactNode;
}

export function Player({ label, passageId, take, eager, range, marksMs = [], onPin, children }: Props) {
  const { t } = useTranslation();
  const { phone, player, recorder } = useServices();
  const me = useMe();
  const toast = useToast();
  const nameOf = useNameOf();
  const palette = usePalette();
  const untilMs = range?.toMs ?? Infinity;
  const ofFile = usePlayback(take.id);
  const playback =
    ofFile?.untilMs === untilMs && ofFile.positionMs >= (range?.fromMs ?? 0) - SEEK_SLACK_MS ? ofFile : null;
  const isElsewhere = useAudioPlace(take.id) === 'elsewhere';
  const arrived = useArrivedShare(take.id);
  const bars = useWaveform(take.id, BARS, range);
  const width = useRef(1);
  const fileId = audioFileId(me.orgId, take.id);
  const startMs = range?.fromMs ?? 0;
  const durationMs = (range?.toMs ?? take.audio.durationMs) - startMs;

  useEffect(
    () => () => {
      const left = player.playback.get();
      if (left?.fileId === fileId && left.untilMs === untilMs) player.stop();
    },
    [player, fileId, untilMs],
  );
  useEffect(() => {
    // Offline this fails quietly; pressing play then says why.
    if (eager && isElsewhere && take.uploaded) phone.fetchAudio(me, passageId, take).catch(() => {});
  }, [eager, isElsewhere, phone, me, passageId, take]);

  const stillWithAuthor = t('player.stillOnPhone', { name: nameOf(take.authorId ?? null) });
  async function play(withinMs = playback ? undefined : 0) {
    const fromMs = withinMs === undefined ? undefined : startMs + withinMs;
    try {
      await player.play(await phone.fetchAudio(me, passageId, take), fromMs, untilMs);
    } catch (error) {
      toast({
        text: failedWith(error, 'audioNotUploaded') ? stillWithAuthor : serverErrorText(t, error),
        icon: 'offline',
      });
    }
  }

  function seek({ nativeEvent }: GestureResponderEvent) {
    // A browser's click calls it offsetX.
    const x = nativeEvent.locationX ?? (nativeEvent as { offsetX?: number }).offsetX ?? 0;
    void play(Math.max(0, Math.min(1, x / width.current)) * durationMs);
  }

  const positionMs = Math.max(0, (playback?.positionMs ?? 0) - startMs);
  useKeys(() => {
    // With nothing loaded, the keys belong to the screen's main recording.
    if (isRecording(recorder.state.get()) || !(playback ?? (eager && !player.playback.get()))) return {};
    const toggle = () => (playback?.playing ? player.pause() : play());
    const move = (byMs: number) => playback && (() => play(Math.max(0, Math.min(durationMs - 1, positionMs + byMs))));
    const pin = playback && onPin && (() => onPin(playback.positionMs));
    return { ' ': toggle, k: toggle, arrowleft: move(-BACK_MS), arrowright: move(BACK_MS), p: pin };
  });
  return (
    <Column gap="s">
      <Row style={{ direction: 'ltr' }}>
        {playback?.playing ? (
          <IconButton kind="strong" icon="pause" label={t('player.pause', { label })} onPress={() => player.pause()} />
        ) : (
          <IconButton
            kind="strong"
            icon={isElsewhere ? 'download' : 'play'}
            label={t('player.play', { label })}
            onPress={() => play()}
          />
        )}
        <Pressable
          role="button"
          aria-label={t('player.seek', { label })}
          onPress={seek}
          onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          style={{ flex: 1, minHeight: size.touch, justifyContent: 'center' }}
        >
          <Waveform
            bars={bars}
            lit={playback ? [0, positionMs / Math.max(1, durationMs)] : [0, 0]}
            color={palette.ink}
            restColor={palette.waveform}
            marks={marksMs.map((atMs) => (atMs - startMs) / durationMs).filter((share) => share >= 0 && share <= 1)}
          />
        </Pressable>
        <MostTextScale value={BAR_TEXT_SCALE}>
          <Text variant="detail" quiet style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}>
            {formatDuration(playback ? positionMs : durationMs)}
          </Text>
        </MostTextScale>
      </Row>
      {isElsewhere && arrived !== undefined && (
        <ProgressBar label={t('player.arriving', { label })} percent={100 * arrived} tone="river" height={6} />
      )}
      {children?.(playback?.positionMs)}
      {playback && !playback.failed && !range && <Controls onBack={() => play(Math.max(0, positionMs - BACK_MS))} />}
      {playback?.failed && (
        <Text role="alert" color={palette.tones.danger.strong}>
          {t('player.failed')}
        </Text>
      )}
      {isElsewhere && take.uploaded === false && (
        <Text variant="detail" quiet>
          {stillWithAuthor}
        </Text>
      )}
    </Column>
  );
}

function Controls({ onBack }: { onBack(): unknown }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const isSlow = useWatched(player.isSlow);
  return (
    <Row wrap>
      <IconButton kind="plain" icon="rewind" label={t('player.back')} onPress={onBack} />
      <Chip
        role="switch"
        icon="time"
        label={t('player.slower')}
        selected={isSlow}
        onPress={() => player.setSlow(!isSlow)}
      />
    </Row>
  );
}
