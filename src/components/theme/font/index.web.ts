import type {Font} from './types';

// In rem, text follows the browser's text size as it follows the system's on a phone.
const rem = (points: number) => `${points / 16}rem` as unknown as number;

export const font: Font = (face, size, lineHeight) => ({
  fontFamily: `${face}, system-ui, sans-serif`,
  fontSize: rem(size),
  lineHeight: rem(lineHeight),
});
