import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#8793A5',
  text: '#0F172A',
  muted: '#64748B',
  primary: '#26413C',
  onPrimary: '#FFFFFF',
  neutral: '#475569',
  warning: '#B45309',
  success: '#047857',
  danger: '#B91C1C',
  primaryTint: '#E4F0EC',
  neutralTint: '#EEF2F6',
  warningTint: '#FFF6E0',
  successTint: '#E3F8EE',
  dangerTint: '#FDECEC',
  hero: '#26413C',
  heroDeep: '#12281F',
  heroGlass: '#FFFFFF1A',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3D8D1',
  accent: '#6EE7B7',
  scrim: '#0B1220B3',
  shadow: '#0F172A12',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
/** A colour that has a tint to sit on. */
export type Tone = 'primary' | 'neutral' | 'warning' | 'success' | 'danger';

const dark: Colors = {
  ...light,
  background: '#0B1220',
  surface: '#101826',
  border: '#1E293B',
  outline: '#5B6B82',
  text: '#E6EEF3',
  muted: '#94A3B8',
  primary: '#1DB184',
  onPrimary: '#04150F',
  neutral: '#B6C2D2',
  warning: '#FBBF24',
  success: '#34D399',
  danger: '#F98A8A',
  primaryTint: '#0F2A28',
  neutralTint: '#1C2738',
  warningTint: '#2E2612',
  successTint: '#0E2C25',
  dangerTint: '#351A20',
  hero: '#17362F',
  heroDeep: '#0D211C',
  scrim: '#000000CC',
  shadow: '#00000059',
};

const PALETTES = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 20, xl: 28, xxl: 36 } as const;
export const radius = { sm: 6, md: 12, lg: 18, xl: 26, full: 999 } as const;

export const type = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 29, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** Keeps a phone's width on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 480, alignSelf: 'center' } as const;

export const useScheme = (): keyof typeof PALETTES => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => PALETTES[useScheme()];

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
