import {StyleSheet, type ImageStyle, type TextStyle, type ViewStyle} from 'react-native';
import {useIsDark} from './scheme';

const light = {
  background: '#FBF7F2',
  surface: '#FFFFFF',
  text: '#2A1F21',
  muted: '#6B5D5F',
  divider: '#E8DED5',
  fieldBorder: '#94868A',
  accent: '#8E2C48',
  onAccent: '#FFFFFF',
  accentFill: '#F5E6EA',
  shared: '#2F6B4F',
  sharedFill: '#E6F0E9',
  notice: '#6A4708',
  noticeFill: '#FBEBCB',
  danger: '#B3261E',
  dangerFill: '#FBE9E6',
  neutralFill: '#F1EAE2',
  lifted: '#FFFFFF',
  scrim: 'rgba(26, 21, 23, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#1A1517',
  surface: '#262022',
  text: '#F6EEEA',
  muted: '#B5A6A8',
  divider: '#3A3133',
  fieldBorder: '#8A7B7E',
  accent: '#F0A3B8',
  onAccent: '#1A1517',
  accentFill: '#3D242C',
  shared: '#9AD3B2',
  sharedFill: '#20352A',
  notice: '#F3D28E',
  noticeFill: '#3B2E12',
  danger: '#FFB4AB',
  dangerFill: '#42201D',
  neutralFill: '#312A2C',
  lifted: '#4A4043',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32} as const;
export const radius = {control: 14, card: 18, pill: 999} as const;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.45;
/** The widest that a sheet, a toast or a notice gets. */
export const COLUMN_WIDTH = 480;
/** Forms and reading keep to about 70 letters a line. */
export const READING_WIDTH = 600;
/** A side pane holds whatever fits the narrowest phone. */
export const PANE_WIDTH = 320;

/** A text colour with the fill that it is readable on. */
export const TONES = {
  neutral: {color: 'text', fill: 'neutralFill'},
  accent: {color: 'accent', fill: 'accentFill'},
  shared: {color: 'shared', fill: 'sharedFill'},
  notice: {color: 'notice', fill: 'noticeFill'},
  danger: {color: 'danger', fill: 'dangerFill'},
} as const satisfies Record<string, {color: ColorName; fill: ColorName}>;
export type Tone = keyof typeof TONES;

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

/** Builds a style sheet for each colour scheme, and returns the hook that picks one. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark))};
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
