// Colours of surfaces that are dark in both themes: the hero card, the camera and the viewer.
const constantColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#B6C2D4',
  heroAccent: '#D4AF37',
  heroTrack: '#FFFFFF33',
  mediaBackground: '#0A0F1E',
  scrim: '#050914A6',
  shadow: '#0509141A',
};

export const lightColors = {
  ...constantColors,
  background: '#F5F3EE',
  surface: '#FCFBF9',
  surfaceMuted: '#EFECE4',
  border: '#E6E2D8',
  controlBorder: '#7C8594',
  text: '#0B1B32',
  textSecondary: '#5B616B',
  primary: '#0B1B32',
  onPrimary: '#FFFFFF',
  accent: '#0F6B8C',
  selected: '#A67C00',
  hero: '#0B1B32',
  neutral: '#5B616B',
  neutralFill: '#EFECE4',
  info: '#0F6B8C',
  infoFill: '#E1EFF3',
  success: '#047857',
  successFill: '#E3F5EC',
  warning: '#8A4B00',
  warningFill: '#FCF0CF',
  danger: '#B91C1C',
  dangerFill: '#FDE8E6',
};

export const darkColors = {
  ...constantColors,
  background: '#0A0F1E',
  surface: '#111A33',
  surfaceMuted: '#18254A',
  border: '#223158',
  controlBorder: '#64748B',
  text: '#F8FAFC',
  textSecondary: '#9AA6B8',
  primary: '#D4AF37',
  onPrimary: '#2A2108',
  accent: '#D4AF37',
  selected: '#D4AF37',
  hero: '#18254A',
  neutral: '#9AA6B8',
  neutralFill: '#18254A',
  info: '#93C5FD',
  infoFill: '#172C52',
  success: '#34D399',
  successFill: '#12352F',
  warning: '#FBBF24',
  warningFill: '#33290F',
  danger: '#FCA5A5',
  dangerFill: '#3A1620',
};

/** @typedef {'neutral' | 'info' | 'success' | 'warning' | 'danger'} Tone */

/** Returns the background on which `colors[tone]` is legible. */
export function getToneFill(colors, tone) {
  return colors[`${tone}Fill`];
}
