import { darkColors, lightColors } from '../colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = ['brand', 'success', 'warning', 'error', 'neutral'];
const textPairs = [
  ...['canvas', 'card', 'raised', 'strong', 'floating'].flatMap((surface) => [
    ['text', surface],
    ['secondary', surface],
  ]),
  ...tones.flatMap((tone) => [
    [tone, `${tone}Fill`],
    [tone, 'card'],
    [tone, 'canvas'],
  ]),
  ['placeholder', 'card'],
  ['inverse', 'text'],
  ['inverse', 'secondary'],
  ['inverse', 'brand'],
  ['onAccent', 'primaryStart'],
  ['onAccent', 'primaryEnd'],
  ['onAccent', 'emergency'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(textPairs)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
