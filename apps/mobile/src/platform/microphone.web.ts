import { READING_MS } from '@obt/audio';
import { MicrophoneError, type Microphone, type MicrophoneListener, type MicrophoneTrouble } from '@obt/sync';
import { keepAwake } from './keepAwake';

const SAMPLE_RATE = 48_000;
const STALL_MS = 3_000;

const TROUBLES: Record<string, MicrophoneTrouble> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
};

/** The browser's voice processing would pump the noise and swallow quiet syllables. */
const UNPROCESSED = { autoGainControl: false, noiseSuppression: false, echoCancellation: false, channelCount: 1 };

async function capture(stream: MediaStream, context: AudioContext, listener: MicrophoneListener) {
  const [{ openEncoder }] = await Promise.all([
    import('./browserEncoder'),
    context.audioWorklet.addModule('/capture-worklet.js'),
  ]);
  const encoder = await openEncoder(SAMPLE_RATE, listener.onBytes);
  const worklet = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
    processorOptions: { blockSamples: (SAMPLE_RATE * READING_MS) / 1000 },
  });

  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const stopListening = () => {
    clearTimeout(watchdog);
    worklet.port.onmessage = null;
  };
  await new Promise<void>((live, fail) => {
    const expectMore = (otherwise: () => void) => {
      clearTimeout(watchdog);
      watchdog = setTimeout(otherwise, STALL_MS);
    };
    worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      expectMore(listener.onInterrupted);
      listener.onLevel(20 * Math.log10(data.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)));
      encoder.add(data).then(live, (error: Error) => (fail(error), listener.onInterrupted()));
    };
    expectMore(() => fail(new Error('The microphone gives no sound')));
    context.createMediaStreamSource(stream).connect(worklet);
    void context.resume();
  }).catch((error: Error) => (stopListening(), Promise.reject(error)));
  return () => (stopListening(), encoder.finish());
}

export const microphone: Microphone = {
  meter: 'peak',

  prepare: () => void import('./browserEncoder').catch(() => {}),

  isDenied: () =>
    navigator.permissions.query({ name: 'microphone' }).then(
      ({ state }) => state === 'denied',
      () => false,
    ),

  async open(listener) {
    if (!navigator.mediaDevices) throw new MicrophoneError('insecure');
    const stream = await navigator.mediaDevices
      .getUserMedia({ audio: UNPROCESSED })
      .catch(({ name }: Error) => Promise.reject(new MicrophoneError(TROUBLES[name] ?? 'busy')));
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const letSleep = keepAwake();
    const release = () => {
      letSleep();
      for (const track of stream.getTracks()) track.stop();
      return context.close();
    };
    // A browser goes on recording in a hidden tab, so only losing the device interrupts it.
    for (const track of stream.getTracks()) track.onended = track.onmute = listener.onInterrupted;
    const finish = await capture(stream, context, listener).catch(async () => {
      await release();
      throw new MicrophoneError('busy');
    });
    return { close: () => finish().finally(release) };
  },

  // The browser's frames go straight to the database, and it never names a file.
  readFile: async () => new Uint8Array(),
  removeFile: async () => {},
};
