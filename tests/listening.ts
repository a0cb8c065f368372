import { spawnSync } from 'node:child_process';
import { decode, SAMPLE_RATE } from '../demo/speech';

const STEP = SAMPLE_RATE / 100;

function envelope(file) {
  const samples = decode(file);
  return Array.from({ length: Math.floor(samples.length / STEP) }, (_, index) =>
    Math.sqrt(samples.subarray(index * STEP, (index + 3) * STEP).reduce((sum, sample) => sum + sample * sample, 0)),
  );
}

function correlation(a, b) {
  const centred = (values) => {
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    return values.map((value) => value - mean);
  };
  const dot = (x, y) => x.reduce((sum, value, index) => sum + value * y[index], 0);
  const [x, y] = [centred(a), centred(b)];
  return dot(x, y) / Math.sqrt(dot(x, x) * dot(y, y)) || 0;
}

/** Decodes both files, and finds where the loudness of `heard` over time best fits that of `spoken`. */
export function compare(heard, spoken, { fromMs = 0, toMs = Infinity } = {}) {
  const part = envelope(heard).slice(fromMs / 10, toMs / 10);
  const silence = Array(part.length).fill(0);
  const whole = [...silence, ...envelope(spoken), ...silence];
  const fits = whole.slice(part.length).map((_, start) => correlation(part, whole.slice(start, start + part.length)));
  const likeness = Math.max(...fits);
  return { likeness, startMs: 10 * (fits.indexOf(likeness) - part.length), durationMs: 10 * part.length };
}

/** EBU R128's integrated loudness, in LUFS, by ffmpeg's other meter than the one that exports use. */
export function loudnessOf(file, fromMs = 0, toMs = 1e8) {
  const filters = `atrim=${fromMs / 1000}:${toMs / 1000},loudnorm=print_format=json`;
  const { stderr } = spawnSync('ffmpeg', ['-i', '-', '-af', filters, '-f', 'null', '-'], {
    input: file,
    encoding: 'utf8',
  });
  return Number(/"input_i" : "(.*)"/.exec(stderr)[1]);
}
