import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Leaders } from '../../src/search/leaders';

it('picks the same stretch as a full sort, whatever the ties', () => {
  const keys = fc.array(fc.nat(8), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(keys, fc.nat(50), fc.integer({ min: 1, max: 30 }), (keys, from, length) => {
      const tieBreaks = Int32Array.from(keys, (_, item) => (item * 37) % 127);
      const leaders = new Leaders(from + length, tieBreaks);
      keys.forEach((key, item) => key <= leaders.bar && leaders.offer(item, key));
      const sorted = [...keys.keys()].sort((a, b) => keys[a] - keys[b] || tieBreaks[b] - tieBreaks[a]);
      expect(leaders.ranked(from)).toEqual(sorted.slice(from, from + length));
    }),
  );
});
