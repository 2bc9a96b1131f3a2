import { PALETTES, tint } from './palettes';

const channels = (hex) =>
  (hex.padEnd(9, 'F').match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16) / 255);

/** The colour that results from painting each layer over the one before. */
const flatten = (...layers) =>
  layers
    .map(channels)
    .reduce((below, [r, g, b, alpha]) =>
      [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha))
    );

// WCAG 2.2, "relative luminance" and "contrast ratio".
function luminance(color) {
  const [r, g, b] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(color, layers) {
  const [darker, lighter] = [channels(color), flatten(...layers)].map(luminance).sort();
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.values(PALETTES))('the $scheme palette', (colors) => {
  const grounds = colors.gradient.flatMap((stop) => [[stop], [stop, colors.glow]]);
  const cards = grounds.map((ground) => [...ground, colors.card]);
  const fields = [...grounds, ...cards].map((below) => [...below, colors.field]);
  const worst = (color, surfaces) => Math.min(...surfaces.map((layers) => contrast(color, layers)));

  test.each(['text', 'muted', 'primary', 'success', 'warning', 'error'])(
    '%s text has a contrast of 4.5 on every surface',
    (tone) => {
      const tinted = cards.map((card) => [...card, tint(colors[tone])]);
      expect(
        worst(colors[tone], [...grounds, ...cards, ...fields, ...tinted, [colors.solid]])
      ).toBeGreaterThanOrEqual(4.5);
    }
  );

  test.each(['primary', 'success', 'warning', 'error'])(
    'text and links keep it in a %s notice',
    (tone) => {
      const notices = cards.map((card) => [...card, tint(colors[tone])]);
      expect(worst(colors.text, notices)).toBeGreaterThanOrEqual(4.5);
      expect(worst(colors.primary, notices)).toBeGreaterThanOrEqual(4.5);
    }
  );

  test('a filled button has it too', () => {
    expect(contrast(colors.onFill, [colors.primaryFill])).toBeGreaterThanOrEqual(4.5);
  });

  test('a field’s border has a contrast of 3', () => {
    expect(worst(colors.outline, [...cards, ...fields])).toBeGreaterThanOrEqual(3);
  });
});
