import type {Font} from './types';

export const font: Font = (face, size, lineHeight, maxScale) => {
  // In rem, text follows the browser's text size as it follows the system's on a phone.
  function scaled(points: number) {
    const rem = `${points / 16}rem`;
    const css = maxScale ? `min(${rem}, ${points * maxScale}px)` : rem;
    return css as unknown as number;
  }
  return {
    fontFamily: `${face}, system-ui, sans-serif`,
    fontSize: scaled(size),
    lineHeight: scaled(lineHeight),
  };
};
