import { darkTheme, lightTheme, scoreCardTheme } from '../../src/theme';

const MINIMUM_TEXT_CONTRAST = 4.5;

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findIllegiblePairs(textColors, backgroundColors) {
  return textColors
    .flatMap((text) => backgroundColors.map((background) => [text, background]))
    .filter((pair) => getContrast(...pair) < MINIMUM_TEXT_CONTRAST);
}

const getTextColors = ({ colors }) => [colors.textPrimary, colors.textSecondary, colors.primary];

test('measures black on white as 21 to 1', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, theme) => {
  const { colors, tones } = theme;
  const surfaces = [colors.background, colors.surface, colors.inputBackground, tones.info.fill];

  test('text is legible on every surface', () => {
    expect(findIllegiblePairs(getTextColors(theme), surfaces)).toEqual([]);
  });

  test('a primary button is legible', () => {
    expect(findIllegiblePairs([colors.onPrimary], [colors.primary])).toEqual([]);
  });

  test('text is legible on the score card', () => {
    expect(findIllegiblePairs(getTextColors(scoreCardTheme), [colors.scoreBackground])).toEqual([]);
  });

  test.each(Object.entries(tones))(
    '%s text is legible on its fill and every surface',
    (_, tone) => {
      expect(findIllegiblePairs([tone.text], [tone.fill, ...surfaces])).toEqual([]);
    },
  );

  test.each(Object.entries(tones))('a solid %s control is legible', (_, tone) => {
    expect(findIllegiblePairs([tone.onSolid], [tone.solid])).toEqual([]);
  });
});
