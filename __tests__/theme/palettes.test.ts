import { PALETTES } from '../../src/theme/palettes';

// The formulas and the threshold are those of WCAG 2, level AA.
const MIN_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = Number.parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function listColorPairs({ canvas, surface, text, muted, primary, onPrimary, tones }) {
  const toneForegrounds = Object.values(tones).map((tone) => tone.foreground);
  return [
    // Screens, cards and sheets.
    ...combineColors([text, muted, primary, ...toneForegrounds], [canvas, surface]),
    // Pills, banners and icon tiles.
    ...Object.values(tones).flatMap((tone) =>
      combineColors([tone.foreground, text], [tone.background]),
    ),
    // Filled buttons, selected chips and toasts.
    ...combineColors([onPrimary], [primary, tones.danger.foreground, text]),
  ];
}

it('calculates the reference ratio of #767676 on white', () => {
  expect(calculateContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

it.each(Object.entries(PALETTES))(
  'has no text pair below 4.5:1 in the %s palette',
  (_name, palette) => {
    const failingPairs = listColorPairs(palette).filter(
      ([foreground, background]) =>
        calculateContrastRatio(foreground, background) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);
