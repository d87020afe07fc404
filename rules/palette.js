/** Every colour of the app, the slides, the public pages and the printouts. */
export const colors = {
  backdrop: ['#06230e', '#004d1a', '#007a2e'],
  primary: '#007a2e',
  primaryTint: '#f0fdf4',
  accent: '#ffb300',
  accentTint: '#fff7e0',
  accentText: '#7a4b00',
  hero: ['#ffb300', '#ff9100'],
  pill: '#fbbf24',
  danger: '#bf3636',
  dangerTint: '#fef2f2',
  text: '#1e293b',
  textSecondary: '#5e6c82',
  black: '#000000',
  white: '#ffffff',
  surfaceSoft: '#f8fafc',
  surfaceMuted: '#f1f5f9',
  border: '#e2e8f0',
  inputBorder: '#92959b',
  silver: '#cbd5e1',
  bronze: '#e0a370',
  /** Movement arrows on the backdrop, where primary and danger would be too dark. */
  rising: '#86efac',
  falling: '#fecaca',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassBorder: 'rgba(255, 255, 255, 0.18)',
  panel: 'rgba(255, 255, 255, 0.03)',
  ring: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.18)',
};

/** The hues of tiles, question types and teams. */
export const hues = {
  blue: '#3b82f6',
  green: '#22c55e',
  purple: '#a855f7',
  yellow: '#eab308',
  red: '#ef4444',
  indigo: '#6366f1',
  cyan: '#06b6d4',
  orange: '#f97316',
};

/** A faint wash of a `#rrggbb` colour, for the disc behind an icon. */
export const tintOf = (colour) => `${colour}22`;

/** Black or white, whichever has more contrast on a `#rrggbb` colour by WCAG's formula. */
export function inkOn(colour) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(colour.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > 0.179 ? colors.black : colors.white;
}
