import { isRecording, type RecorderState, type RecordingRequest } from '@obt/sync';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePassage, useServices, useWatched } from '@/data';
import { formatDuration } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { nudge } from '@/platform/haptics';
import {
  BAR_TEXT_SCALE,
  Column,
  columnStyle,
  LevelMeter,
  MostTextScale,
  RoundButton,
  space,
  Stone,
  Text,
  usePalette,
} from '@/ui';
import { useKeys } from '../desktop';
import { Markdown } from '../Markdown';
import { SourceText } from '../SourceText';
import { Player } from './Player';
import { SourceAudio } from './SourceAudio';

/**
 * Covers the screens while the microphone runs, and ends the recording, saved, when the person leaves.
 * It is no Modal, which would take away the touch of someone holding the button.
 */
export function RecordingOverlay({ children }: { children: ReactNode }) {
  const { recorder, player } = useServices();
  const state = useWatched(recorder.state);
  const pathname = usePathname();
  const isOn = isRecording(state);
  const isLive = state.is === 'live';

  useEffect(
    () => () => {
      player.stop();
      recorder.dismiss();
      void recorder.stop();
    },
    [pathname, player, recorder],
  );
  useEffect(() => (isLive ? (nudge(), nudge) : undefined), [isLive]);
  useEffect(() => {
    if (isOn) Keyboard.dismiss();
    if (!isOn || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => (void recorder.stop(), true));
    return () => back.remove();
  }, [isOn, recorder]);

  return (
    <>
      <View style={{ flex: 1 }} aria-hidden={isOn}>
        {children}
      </View>
      {isOn && <Live state={state} />}
    </>
  );
}

function Live({ state }: { state: Extract<RecorderState, { is: 'opening' | 'live' | 'saving' }> }) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const stop = () => void recorder.stop();
  useKeys(() => ({ ' ': stop, k: stop, p: stop, escape: stop }));
  const padding = {
    paddingTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.l,
    paddingHorizontal: space.l,
  };
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: state.is === 'live' ? palette.live : palette.beforeLive }]}
    >
      <Column grow style={[columnStyle, padding]}>
        <MostTextScale value={BAR_TEXT_SCALE}>
          <Meter phase={state.is} />
        </MostTextScale>
        <ScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined} contentContainerStyle={{ gap: space.m }}>
          <WithinReach request={state.request} />
        </ScrollView>
        <RoundButton
          large
          kind="danger"
          icon="stop"
          label={t('record.stop')}
          disabled={state.is !== 'live'}
          onPress={stop}
          style={{ alignSelf: 'center' }}
        />
      </Column>
    </View>
  );
}

function Meter({ phase }: { phase: 'opening' | 'live' | 'saving' }) {
  const { t } = useTranslation();
  const { elapsedMs, recentDb, handsFree } = useWatched(useServices().recorder.meter);
  const { onLive } = usePalette();
  const word = { opening: 'wait', saving: 'saving', live: handsFree?.is ?? 'speak' } as const;
  return (
    <Column gap="s">
      <Text variant={word[phase] === 'heardNothing' ? 'heading' : 'display'} role="status" color={onLive} centered>
        {t(`record.${word[phase]}`)}
      </Text>
      <LevelMeter label={t('record.level')} recentDb={recentDb} thresholdDb={handsFree?.thresholdDb} color={onLive} />
      <Text variant="title" role="timer" color={onLive} centered>
        {handsFree ? t('record.takesSaved', { count: handsFree.takes }) : formatDuration(elapsedMs)}
      </Text>
    </Column>
  );
}

/** The source for a draft, but never for a back translation; and hands-free, something to listen to between takes. */
function WithinReach({ request: { passageId, kind, handsFree, seat, script } }: { request: RecordingRequest }) {
  const { t } = useTranslation();
  const view = usePassage(passageId);
  if (script)
    return (
      <Stone>
        <Markdown text={script} />
      </Stone>
    );
  if (!view || kind === 'note') return null;
  const latest = view.takes
    .filter((take) => take.kind === kind && take.authorId === seat.memberId && !take.faint && take.deletedAt === null)
    .at(-1);
  const toHear = kind === 'draft' ? latest : view.scope.get('take', view.standing.draft?.takeId);
  return (
    <>
      {handsFree && toHear && (
        <Stone>
          <Player key={toHear.id} label={t('record.translation')} passageId={passageId} take={toHear} />
        </Stone>
      )}
      {kind === 'draft' && handsFree && <SourceAudio view={view} canRecord={false} />}
      {kind === 'draft' && <SourceText view={view} />}
    </>
  );
}
