import { FLOOR_DB, FrameScanner, MeterClock, READING_MS } from '@obt/audio';
import { MicrophoneError, type Microphone, type MicrophoneListener } from '@obt/sync';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { remove } from './files';
import { keepAwake } from './keepAwake';
import { isInFront, onFrontChange } from './network';
import { obtainPermission } from './permission';
import { AUDIO_MODE } from './track';

const isAndroid = () => Platform.OS === 'android';

/** ADTS can be cut at any frame and survives a kill. The native constructor takes its platform's options flat. */
const recorderOptions = (directory: 'document' | 'cache') => ({
  extension: '.aac',
  directory,
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  ...(isAndroid()
    ? { outputFormat: 'aac_adts', audioEncoder: 'aac', audioSource: 'voice_recognition' }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }),
});

/** Android fades in the start of every recording. */
const FADE_IN_MS = 300;
const READ_FILE_EVERY_MS = 200;
/** Android gives no word of a call, and records exact silence through it. */
const CALL_SILENCE_MS = 1_000;
const SHORTEST_STALL_MS = 3_000;

/** iOS moves an app's folder at each update, so a stored address is read from the document folder of today. */
const fileAt = (fileUri: string) => new File(Paths.document, ...fileUri.split('/').slice(-2));

function readFrom(file: File, fromByte: number): Uint8Array {
  if (!file.exists || file.size <= fromByte) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = fromByte;
    return handle.readBytes(file.size - fromByte);
  } finally {
    handle.close();
  }
}

/** Follows a running recorder from one timer: Android's meter is the peak since it was last read. */
function follow(recorder: AudioRecorder, output: File, listener: MicrophoneListener) {
  const scanner = new FrameScanner();
  const clock = new MeterClock();
  const file = { bytes: 0, readAtMs: 0, grewAtMs: 0, growths: 0, longestGapMs: 0 };
  let soundAtMs = 0;
  // Android's recorder goes by the date, which jumps by years when a phone finds a network.
  const startedAt = performance.now();

  function readFile(nowMs: number): void {
    const bytes = readFrom(output, file.bytes);
    file.readAtMs = nowMs;
    if (bytes.length === 0) return;
    file.longestGapMs = Math.max(file.longestGapMs, nowMs - file.grewAtMs);
    Object.assign(file, { bytes: file.bytes + bytes.length, grewAtMs: nowMs, growths: file.growths + 1 });
    if (scanner.push(bytes).length > 0) clock.sawAudio(nowMs, scanner.durationMs);
    listener.onBytes(bytes);
  }

  function isStillRecording(): boolean {
    const { isRecording, metering = FLOOR_DB } = recorder.getStatus();
    if (!isRecording) return false;
    const nowMs = performance.now() - startedAt;
    if (Math.abs(nowMs - file.readAtMs) >= READ_FILE_EVERY_MS) readFile(nowMs);
    for (let due = clock.readingsDue(nowMs); due > 0; due--) listener.onLevel(metering);
    if (metering > FLOOR_DB || !isAndroid()) soundAtMs = nowMs;
    // How often a phone flushes is its own affair, so a stall is judged by its own habit.
    const hasStalled = file.growths >= 3 && nowMs - file.grewAtMs > Math.max(SHORTEST_STALL_MS, 3 * file.longestGapMs);
    return !hasStalled && nowMs - soundAtMs <= CALL_SILENCE_MS + (soundAtMs === 0 ? FADE_IN_MS : 0);
  }

  const timer = setInterval(() => {
    try {
      if (!isStillRecording()) listener.onInterrupted();
    } catch {
      listener.onInterrupted();
    }
  }, READING_MS);
  return { stop: () => clearInterval(timer), readRest: () => readFile(file.readAtMs) };
}

async function start(listener: MicrophoneListener): Promise<{ recorder: AudioRecorder; output: File }> {
  await setAudioModeAsync(AUDIO_MODE);
  const recorder = new AudioModule.AudioRecorder(recorderOptions(listener.onFile ? 'document' : 'cache'));
  try {
    await recorder.prepareToRecordAsync();
    const fileUri = recorder.uri;
    if (!fileUri) throw new Error('The recorder has no file');
    await listener.onFile?.(fileUri);
    recorder.record();
    // iOS's status says "recording" even when another app kept the microphone; this property does not.
    if (!recorder.isRecording) throw new Error('The recorder did not start');
    // Android's meter starts when first read, and that reading is silence, which after a stall would pass for a call.
    recorder.getStatus();
    return { recorder, output: new File(fileUri) };
  } catch (error) {
    recorder.release();
    throw error;
  }
}

export const microphone: Microphone = {
  meter: isAndroid() ? 'peak' : 'average',

  async isDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async open(listener) {
    if (!(await obtainPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync)))
      throw new MicrophoneError('denied');
    const { recorder, output } = await start(listener).catch(() => Promise.reject(new MicrophoneError('busy')));
    const follower = follow(recorder, output, listener);
    const failures = recorder.addListener(
      'recordingStatusUpdate',
      ({ isFinished }) => isFinished && listener.onInterrupted(),
    );
    const stopWatchingFront = onFrontChange((inFront) => inFront || listener.onInterrupted());
    const letSleep = keepAwake();
    // The system pauses only a recorder that was running when the app left, and Android stops our timers.
    if (!isInFront()) listener.onInterrupted();
    else if (isAndroid()) await new Promise((resolve) => setTimeout(resolve, FADE_IN_MS));
    return {
      async close() {
        for (const end of [follower.stop, () => failures.remove(), stopWatchingFront, letSleep]) end();
        // Android refuses to stop it once the screens are gone, but releasing ends it too.
        await recorder.stop().catch(() => {});
        recorder.release();
        follower.readRest();
        if (!listener.onFile) remove(output);
      },
    };
  },

  readFile: async (fileUri, fromByte) => readFrom(fileAt(fileUri), fromByte),
  removeFile: async (fileUri) => remove(fileAt(fileUri)),
};
