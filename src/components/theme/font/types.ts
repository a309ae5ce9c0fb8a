import type {TextStyle} from 'react-native';

/** The names of the files in `assets/fonts`. Each is one weight, so `fontWeight` is never set. */
export type Face = 'Inter-Regular' | 'Inter-Medium' | 'Inter-SemiBold' | 'Fraunces-SemiBold';

export type Font = (
  face: Face,
  size: number,
  lineHeight: number,
  /** On a phone, `Text` applies this limit instead. */
  maxScale?: number,
) => Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>;
