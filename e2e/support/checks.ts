import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** No axe violations on what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document.getAnimations().every(({effect}) => effect?.getTiming().iterations === Infinity),
  );
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const found = violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, `axe on ${page.url()}`).toEqual([]);
}

/** Visible text that sticks out sideways from the window or from a box that cuts it off. */
function clippedTexts(): string[] {
  const clipped: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const owner = text.parentElement!;
    if (!owner.checkVisibility({visibilityProperty: true}) || owner.closest('[aria-hidden=true]'))
      continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const {left, right} = range.getBoundingClientRect();

    for (let box: HTMLElement | null = owner; box; box = box.parentElement) {
      const {overflowX, textOverflow} = getComputedStyle(box);
      // An ellipsis and a sideways scroller are deliberate.
      if (textOverflow === 'ellipsis' || overflowX === 'auto' || overflowX === 'scroll') break;
      const frame = box.getBoundingClientRect();
      // A space at the end of a line may hang over the edge.
      const slack = parseFloat(getComputedStyle(owner).fontSize) / 3;
      if (overflowX !== 'visible' && (left < frame.left - 1 || right > frame.right + slack)) {
        clipped.push(text.textContent!);
        break;
      }
    }
  }
  return clipped;
}

/** Narrows the window to 320 points and doubles the text, checks, and restores both. */
export async function expectNothingClipped(page: Page): Promise<void> {
  const viewport = page.viewportSize()!;
  const setTextSize = (size: string) =>
    page.evaluate(async fontSize => {
      document.documentElement.style.fontSize = fontSize;
      await new Promise(requestAnimationFrame);
    }, size);
  await page.setViewportSize({width: 320, height: 568});
  await setTextSize('200%');
  await expect
    .configure({soft: true})
    .poll(() => page.evaluate(clippedTexts), {message: `clipped on ${page.url()}`, timeout: 2_000})
    .toEqual([]);
  await setTextSize('');
  await page.setViewportSize(viewport);
}
