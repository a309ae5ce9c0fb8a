import type {Font} from './types';

export const font: Font = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});
