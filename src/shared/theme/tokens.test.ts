import { THEMES, TONE_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'supportingText',
  'captionText',
  'accent',
  'success',
  'warning',
  'danger',
];
const SURFACE_COLORS = ['background', 'surface', 'surfaceInset', 'sheet'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['supportingText', background],
    ['onAccent', foreground],
  ]),
  ['text', 'selectedSegment'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.values(THEMES))(
  'gives all text in the $scheme theme a contrast of 4.5',
  ({ colors }) => {
    const lowContrastPairs = COLOR_PAIRS.filter(
      ([text, surface]) => computeContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
    );

    expect(lowContrastPairs).toEqual([]);
  },
);
