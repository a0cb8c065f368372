import { dark, light } from './tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a), luminance(b)) / Math.min(luminance(a), luminance(b));

test.each(Object.entries({ light, dark }))('text keeps a contrast of 7 to 1 in the %s theme', (_, palette) => {
  const tones = Object.values(palette.tones);
  const surfaces = [palette.ground, palette.water, palette.stone];
  const pairs = [
    [palette.onAction, palette.action],
    [palette.onLive, palette.live],
    [palette.onLive, palette.beforeLive],
    ...tones.flatMap(({ soft, strong }) => [soft, ...surfaces].map((surface) => [strong, surface])),
    ...[...surfaces, ...tones.map(({ soft }) => soft)].flatMap((surface) => [
      [palette.ink, surface],
      [palette.quietInk, surface],
    ]),
  ];
  expect(pairs.filter(([text, surface]) => contrast(text, surface) < 7)).toEqual([]);
});

test.each(Object.entries({ light, dark }))(
  'coloured shapes keep 3 to 1 in the %s theme',
  (_, { tones, ground, stone }) => {
    const faint = Object.values(tones).filter(({ vivid }) =>
      [ground, stone, tones.plain.soft].some((surface) => contrast(vivid, surface) < 3),
    );
    expect(faint).toEqual([]);
  },
);
