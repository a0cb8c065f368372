import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromColumns, toColumns } from './index';

test('any rows come back from their columns, through JSON, exactly as they were', () => {
  const fields = fc.dictionary(fc.constantFrom('a', 'b', 'a,b', '__proto__'), fc.jsonValue({ maxDepth: 2 }), {
    maxKeys: 3,
  });
  const data = fc.oneof(fields, fc.record({ nested: fields }));
  fc.assert(
    fc.property(fc.array(fc.record({ table: fc.constantFrom('take', 'check'), data })), (made) => {
      const rows = JSON.parse(JSON.stringify(made.map((row, version) => ({ ...row, scope: 'team', version }))));
      const back = fromColumns(JSON.parse(JSON.stringify(toColumns(rows)))).sort((a, b) => a.version - b.version);
      expect(JSON.stringify(back)).toBe(JSON.stringify(rows));
    }),
    { seed: 1, numRuns: 500 },
  );
});
