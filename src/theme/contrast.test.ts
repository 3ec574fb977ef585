import { darkTheme, lightTheme } from './themes';

type Rgb = number[];

function parseColor(color: string, background: Rgb = [0, 0, 0]): Rgb {
  if (color.startsWith('#')) {
    return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g)!.map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function calculateLuminance(color: Rgb): number {
  const [red, green, blue] = color
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(text: string, background: Rgb): number {
  const luminances = [parseColor(text), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listGradientStops(gradient: string): string[] {
  return gradient.match(/#\w{6}/g)!;
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones, gradients }) => {
  const surfaces = [
    colors.surface,
    colors.card,
    colors.track,
    ...listGradientStops(gradients.page),
  ];
  const pairs = [
    ...[
      colors.text,
      colors.secondaryText,
      colors.primary,
      colors.error,
      colors.success,
    ].flatMap(text => surfaces.map(surface => [text, surface])),
    ...Object.values(tones).flatMap(({ text, fill }) => [
      [text, fill],
      [text, colors.card],
      [colors.text, fill],
    ]),
    ...listGradientStops(gradients.summary).map(stop => [
      colors.onSummary,
      stop,
    ]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.error],
    [colors.onBanner, colors.banner],
    [colors.summaryAccent, colors.onSummary],
  ];

  it('gives all text a contrast of at least 4.5', () => {
    const failingPairs = pairs.filter(
      ([text, fill]) =>
        calculateContrast(text, parseColor(fill, parseColor(colors.page))) <
        4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives field outlines a contrast of at least 3', () => {
    expect(
      calculateContrast(colors.outline, parseColor(colors.surface)),
    ).toBeGreaterThanOrEqual(3);
  });
});
