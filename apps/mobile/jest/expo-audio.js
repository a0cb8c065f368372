import { execFileSync } from 'node:child_process';
import { concatBytes, FrameScanner, readM4a, durationMsOf } from '@obt/audio';
import { Platform } from 'react-native';
import { askingSystem } from './app-state';
import { disk, Paths } from './expo-file-system';

/** Behaves as expo-audio's AudioRecorder.kt, AudioRecorder.swift and AudioModule read, on a phone that tests control. */

const FRAME_MS = 1024 / 48;
const TONE = '-v error -f lavfi -i sine=440:r=48000:d=2 -c:a aac -b:a 48k -f adts -'.split(' ');
const FRAMES = new FrameScanner().push(new Uint8Array(execFileSync('ffmpeg', TONE)));
const isAndroid = Platform.OS === 'android';

const ordinaryPhone = () => ({
  permission: 'granted',
  isBusy: false,
  isOnCall: false,
  isStalled: false,
  hasActivity: true,
  /** Flushes end on a block, and so mostly in the middle of a frame. */
  flushEveryMs: isAndroid ? 50 : 1_000,
  blockBytes: 100,
  /** How much faster the recorder's clock runs than its audio. */
  clockRate: 1,
  peakDbAt: (audioMs) => (audioMs % 500 < 350 ? -18 : -55),
  /** How long a seek or a change of mode takes. */
  answerMs: 0,
  mode: {},
  recorders: [],
  players: [],
});
export const phone = ordinaryPhone();
export const resetPhone = () => Object.assign(phone, ordinaryPhone());

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export const getRecordingPermissionsAsync = async () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
});
export const requestRecordingPermissionsAsync = askingSystem(getRecordingPermissionsAsync);

const answer = () => phone.answerMs && new Promise((resolve) => setTimeout(resolve, phone.answerMs));

export async function setAudioModeAsync(mode) {
  await answer();
  phone.mode = mode;
  if (!isAndroid && !mode.allowsRecording) for (const recorder of phone.recorders) recorder.finish();
}

class Emitter {
  listeners = new Set();
  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emit(event) {
    for (const listener of this.listeners) listener(event);
  }
}

class AudioRecorder extends Emitter {
  uri = null;
  isRecording = false;
  frames = [];
  audioMs = 0;
  meterReadAtMs = 0;

  constructor(options) {
    super();
    this.options = options;
    phone.recorders.push(this);
  }

  async prepareToRecordAsync() {
    const folder = `${Paths[this.options.directory ?? 'cache'].uri}/${isAndroid ? 'Audio' : 'ExpoAudio'}`;
    disk.folders.add(folder);
    this.uri = `${folder}/recording-${phone.recorders.length}${this.options.extension}`;
    disk.files.set(this.uri, new Uint8Array());
  }

  record() {
    if (!isAndroid && !phone.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (phone.isBusy && isAndroid) throw new Error('start failed');
    // iOS ignores AVAudioRecorder's refusal, and its status says that it is recording.
    this.saysRecording = true;
    this.isRecording = !phone.isBusy;
    this.startedAt = performance.now();
    this.startDate = Date.now();
    if (this.isRecording) this.timer = setInterval(() => this.flush(phone.blockBytes), phone.flushEveryMs);
  }

  capture() {
    if (!isAndroid && phone.isOnCall) this.isRecording = this.saysRecording = false;
    if (this.isRecording && !phone.isStalled) this.audioMs = (performance.now() - this.startedAt) / phone.clockRate;
    while ((this.frames.length + 1) * FRAME_MS <= this.audioMs)
      this.frames.push(FRAMES[this.frames.length % FRAMES.length]);
  }

  flush(blockBytes) {
    this.capture();
    const bytes = concatBytes(this.frames);
    if (disk.files.has(this.uri))
      disk.files.set(this.uri, bytes.subarray(0, bytes.length - (bytes.length % blockBytes)));
  }

  getStatus() {
    this.capture();
    const sinceMs = Array.from(
      { length: 1 + (this.audioMs - this.meterReadAtMs) / 10 },
      (_, step) => this.audioMs - 10 * step,
    );
    this.meterReadAtMs = this.audioMs;
    const isSilent = phone.isOnCall || !this.wasMeterRead;
    this.wasMeterRead = true;
    // Android gives the peak since the last read, but silence at first and in a call. iOS gives the average power now.
    const metering = isAndroid
      ? isSilent
        ? -160
        : Math.max(...sinceMs.map(phone.peakDbAt))
      : phone.peakDbAt(this.audioMs) - 9;
    const durationMillis = isAndroid ? Date.now() - this.startDate : performance.now() - this.startedAt;
    const status = { isRecording: this.saysRecording, durationMillis };
    return this.options.isMeteringEnabled ? { ...status, metering } : status;
  }

  finish() {
    if (this.timer) this.flush(1);
    clearInterval(this.timer);
    this.isRecording = this.saysRecording = false;
  }

  async stop() {
    if (isAndroid && !phone.hasActivity) throw new Error('The current activity is no longer available');
    this.finish();
    this.emit({ isFinished: true, hasError: false });
  }

  release() {
    this.finish();
    this.isReleased = true;
  }
}

export const AudioModule = { AudioRecorder };

class AudioPlayer extends Emitter {
  isLoaded = false;
  playing = false;
  currentTime = 0;

  constructor({ uri }, { updateInterval, keepAudioSessionActive }) {
    super();
    this.keepsSession = keepAudioSessionActive;
    const sound = disk.files.has(uri) && readM4a(disk.files.get(uri));
    this.timer = setInterval(() => {
      if (!sound) return this.emit({ error: 'Source error' });
      this.isLoaded = true;
      if (this.playing) this.currentTime += (this.rate * updateInterval) / 1000;
      const didJustFinish = this.playing && this.currentTime >= durationMsOf(sound) / 1000;
      if (didJustFinish) this.pause();
      this.emit({ isLoaded: true, playing: this.playing, currentTime: this.currentTime, didJustFinish });
    }, updateInterval);
  }

  play() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    this.playing = true;
  }

  pause() {
    this.playing = false;
    if (!isAndroid && !this.keepsSession) for (const recorder of phone.recorders) recorder.finish();
  }

  async seekTo(seconds) {
    if (!this.isLoaded) return;
    await answer();
    this.currentTime = seconds;
  }

  setPlaybackRate(rate) {
    this.rate = rate;
  }

  remove() {}

  release() {
    clearInterval(this.timer);
    this.isReleased = true;
  }
}

export function createAudioPlayer(source, options) {
  phone.players.push(new AudioPlayer(source, options));
  return phone.players.at(-1);
}
