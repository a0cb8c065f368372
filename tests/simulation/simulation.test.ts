import { expect, test } from 'vitest';
import { simulate } from './world';

/** A waiting op uses a take that the trash has let go; a restore comes while a phone is about to drop some audio. */
const RARE_SEEDS = [1293, 1413];
const SEEDS = [...Array.from({ length: 36 }, (_, index) => index + 1), ...RARE_SEEDS];
const happened = {};

test.each(SEEDS)('every guarantee holds in the world of seed %i', (seed) =>
  expect(simulate(seed, happened)).resolves.toBeUndefined(),
);

test('those worlds meet every kind of fault, and get real work done', () => {
  const faults = ['lostRequest', 'lostReply', 'duplicate', 'cutRequest', 'cutReply', 'portal', 'unavailable'];
  const blows = ['phone dead', 'phone full', 'server dead', 'server full', 'restored', 'spoilt'];
  const work = ['setRoles', 'removeMember', 'joined', 'submitDraft', 'submitBackTranslation', 'decideCheck'];
  const files = ['with ops', 'with takes', 'with forged', 'with lacking', 'damaged', 'notForMe'].map(
    (what) => `file ${what}`,
  );
  const people = ['signedOut', 'carried for a removed member'];
  expect(Object.keys(happened)).toEqual(expect.arrayContaining([...faults, ...blows, ...work, ...files, ...people]));
});
