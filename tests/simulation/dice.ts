import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

const LETTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export function diceFor(seed) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds begin alike.
  generator.jump();
  const between = (least, most) => uniformInt(generator, least, most);
  const pick = (list) => (list.length > 0 ? list[between(0, list.length - 1)] : undefined);
  return {
    between,
    pick,
    chance: (share) => between(0, 9_999) < 10_000 * share,
    /** Picks a key of `{ key: weight }`. */
    weighted: (weights) => pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    id: (length = 16) => Array.from({ length }, () => pick(LETTERS)).join(''),
  };
}
