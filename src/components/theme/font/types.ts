import type {TextStyle} from 'react-native';

/** The names of the files in `assets/fonts`. Each is one weight, so `fontWeight` is never set. */
export type Face = 'Inter-Regular' | 'Inter-Medium' | 'Inter-SemiBold' | 'Fraunces-SemiBold';

/** Titles are large already, and beyond this a single word would not fit a narrow phone. */
export const TITLE_MAX_SCALE = 1.5;

export type Font = (
  face: Face,
  size: number,
  lineHeight: number,
) => Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>;
