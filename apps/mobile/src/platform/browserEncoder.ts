import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

// This module is over 2 MB, so it is loaded only where someone can record, and nothing else may import mediabunny.
registerAacEncoder();

/** Makes the same ADTS frames that a phone's recorder writes. */
export async function openEncoder(sampleRate: number, onFrame: (bytes: Uint8Array) => void) {
  const format = new AdtsOutputFormat({ onFrame: (frame) => onFrame(frame.slice()) });
  const output = new Output({ format, target: new NullTarget() });
  const source = new AudioSampleSource({ codec: 'aac', bitrate: 48_000, fullCodecString: 'mp4a.40.2' });
  output.addAudioTrack(source);
  await output.start();

  let samples = 0;
  let queue = Promise.resolve();
  return {
    add(data: Float32Array): Promise<void> {
      const sample = new AudioSample({
        data,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate,
        timestamp: samples / sampleRate,
      });
      samples += data.length;
      queue = queue.then(() => source.add(sample)).finally(() => sample.close());
      return queue;
    },
    /** The last frames come only now. */
    async finish(): Promise<void> {
      await queue;
      await (samples > 0 ? output.finalize() : output.cancel());
    },
  };
}
