import { COLORS, DIAGRAM_COLORS } from './theme';

/** Each text color with every background that the app puts it on. */
const BACKGROUNDS_BY_TEXT = {
  textPrimary: [
    'background',
    'surface',
    'surfaceMuted',
    'accentMuted',
    'warningMuted',
    'dangerMuted',
  ],
  textSecondary: ['background', 'surface', 'surfaceMuted'],
  accent: ['background', 'surface', 'accentMuted', 'warningMuted'],
  onAccent: ['accent', 'dangerText'],
  successText: ['background', 'surface'],
  warningText: ['surface', 'warningMuted'],
  dangerText: ['background', 'surface', 'dangerMuted'],
  diagramText: ['diagramBackground'],
  diagramTextSecondary: ['diagramBackground'],
  highPoint: ['diagramBackground'],
  toastText: ['toastBackground'],
  toastAction: ['toastBackground'],
};

/** WCAG 2's relative luminance of a #RRGGBB color. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = { ...DIAGRAM_COLORS, ...COLORS[scheme] };

  test.each(PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
