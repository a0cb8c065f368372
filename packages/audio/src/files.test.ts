import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { describeAudio } from './index';

function encode(extension, options) {
  const folder = mkdtempSync(join(tmpdir(), 'obt-'));
  const path = join(folder, `tone.${extension}`);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=d=5', ...options.split(' '), path]);
  const file = readFileSync(path);
  rmSync(folder, { recursive: true });
  return file;
}

test.each([
  ['mp3', '-ar 44100 -b:a 128k'],
  ['mp3', '-ar 48000 -q:a 4 -id3v2_version 0'],
  ['mp3', '-ar 22050 -b:a 32k'],
  ['mp3', '-ar 8000 -b:a 16k -write_xing 0'],
  ['m4a', '-ac 2'],
])("another program's %s, made with %s, is known with its length", (format, options) => {
  const described = describeAudio(encode(format, options));
  expect(described.format).toBe(format);
  expect(Math.abs(described.durationMs - 5_000)).toBeLessThan(200);
});

test('other files, and an .m4a that was cut short, are not', () => {
  for (const file of [
    encode('wav', '-ac 1'),
    encode('aac', '-ac 1'),
    encode('m4a', '-ac 1').subarray(0, 9_000),
    Buffer.from('ID3 only'),
    Buffer.alloc(0),
  ]) {
    expect(describeAudio(file)).toBeUndefined();
  }
});
