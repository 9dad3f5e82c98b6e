export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F3EDE2',
  surface: '#FFFCF6',
  surfaceVariant: '#EADDC7',
  /** The tab bar, which floats above cards. */
  surfaceRaised: '#FFFCF6',
  /** A pressed or selected row. */
  surfaceActive: '#F6EBD6',
  /** The selected segment, on a track of `surfaceVariant`. It is lighter in both themes. */
  thumb: '#FFFCF6',
  divider: '#E9DFCC',
  text: '#3B2616',
  textSecondary: '#7A5233',
  placeholder: '#8A6C52',
  primary: '#0D3B66',
  onPrimary: '#FFFCF6',
  summary: '#0D3B66',
  onSummary: '#F3EDE2',
  onSummarySecondary: '#C6D0D8',
  accent: '#E9C46A',
  onAccent: '#3B2616',
  success: '#1E6B41',
  successFill: '#DCEEDF',
  danger: '#A3231B',
  dangerFill: '#F9E0DB',
  info: '#0B57A9',
  infoFill: '#DFEAF7',
  warning: '#6B4A00',
  warningFill: '#F8EBC4',
  scrim: '#24160B80',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  background: '#092642',
  surface: '#0D3B66',
  surfaceVariant: '#1B4C7B',
  surfaceRaised: '#1B4C7B',
  surfaceActive: '#154573',
  thumb: '#356A9F',
  divider: '#1B4C7B',
  text: '#F3EDE2',
  textSecondary: '#B4C6D9',
  placeholder: '#93ABC4',
  primary: '#6CC7EE',
  onPrimary: '#06203A',
  summary: '#1B4C7B',
  onSummary: '#F3EDE2',
  onSummarySecondary: '#C9D6E3',
  accent: '#E9C46A',
  onAccent: '#3B2616',
  success: '#8FE0B0',
  successFill: '#124A45',
  danger: '#FFB4AB',
  dangerFill: '#5A2A38',
  info: '#9AD8F5',
  infoFill: '#15517F',
  warning: '#F2D78C',
  warningFill: '#4A4630',
  scrim: '#020C17B3',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** For drawings of a document, which is white in both themes. */
export const PAPER_COLORS = { sheet: '#FFFFFF', line: '#E3E7EC', ink: '#0D3B66' };

/** The palette under its Tailwind and CSS variable names: `onPrimary` becomes `on-primary`. */
export function listCssColors(palette: Palette): [name: string, color: string][] {
  return Object.entries(palette).map(([token, color]) => [
    token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    color,
  ]);
}
