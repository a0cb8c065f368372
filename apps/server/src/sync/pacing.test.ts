import { expect, test } from 'vitest';
import { pagePacer } from './pacing';

const at = (version) => ({ since: [{ orgId: 'org', version, counter: 9, mark: 'mark', seen: [] }], saw: [] });

test('first syncs take turns, even after a failure, and a phone that is up to date goes past them', async () => {
  const paced = pagePacer();
  const read = [];
  let fail;
  const stuck = new Promise((_, reject) => (fail = reject));
  const first = paced({ since: [], saw: [] }, () => (read.push('first page'), stuck));
  const second = paced(at(4), async () => read.push('later page'));
  await expect.poll(() => read).toContain('first page');
  await paced(at(9), async () => read.push('poll'));
  fail(new Error('Busy'));
  await expect(first).rejects.toThrow('Busy');
  await second;
  expect(read).toEqual(['first page', 'poll', 'later page']);
});
