import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page, type ViewportSize} from '@playwright/test';
import {LAPTOP, TABLET} from './browser.ts';

const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** No axe violations on what the page shows now. */
export async function expectAccessible(page: Page, onlyRules?: string[]): Promise<void> {
  await page.waitForFunction(() =>
    document.getAnimations().every(({effect}) => effect?.getTiming().iterations === Infinity),
  );
  // Left alone, every run sends axe's megabyte of source to the page again, twice.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({page, axeSource})
    .setLegacyMode()
    .options({resultTypes: ['violations']});
  const {violations} = await (onlyRules ? axe.withRules(onlyRules) : axe).analyze();
  const found = violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, `axe on ${page.url()} at ${page.viewportSize()!.width}`).toEqual([]);
}

async function switchScheme(page: Page, colorScheme: 'dark' | 'light') {
  const ink = () =>
    page.getByRole('heading', {level: 1}).evaluate(title => getComputedStyle(title).color);
  const before = await ink();
  await page.emulateMedia({colorScheme});
  await expect.poll(ink, {intervals: [20]}).not.toBe(before);
}

/** The schemes differ only in their colours, so the dark one gets only axe's rules about colour. */
export async function expectAccessibleInBothSchemes(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchScheme(page, colorScheme);
    await expectAccessible(page, colorScheme === 'dark' ? COLOUR_RULES : undefined);
  }
}

/** Visible text that sticks out of the window or of a box, or is squeezed to a few letters a line. */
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
    const em = parseFloat(getComputedStyle(owner).fontSize);
    if (right - left < 2.5 * em && range.getClientRects().length > 3)
      clipped.push(text.textContent!);

    for (let box: HTMLElement | null = owner; box; box = box.parentElement) {
      const {overflowX, textOverflow} = getComputedStyle(box);
      // An ellipsis and a sideways scroller are deliberate.
      if (textOverflow === 'ellipsis' || overflowX === 'auto' || overflowX === 'scroll') break;
      const frame = box.getBoundingClientRect();
      // A space at the end of a line may hang over the edge.
      const slack = em / 3;
      if (overflowX !== 'visible' && (left < frame.left - 1 || right > frame.right + slack)) {
        clipped.push(text.textContent!);
        break;
      }
    }
  }
  return clipped;
}

/** Scrolling areas that a header and a footer have left too little of the window to read in. */
function crampedAreas(): string[] {
  return [...document.querySelectorAll('div')]
    .filter(
      box => getComputedStyle(box).overflowY === 'auto' && box.scrollHeight > box.clientHeight,
    )
    .filter(
      box => box.checkVisibility({visibilityProperty: true}) && box.clientHeight < innerHeight / 4,
    )
    .map(box => `${box.clientHeight} points to scroll in`);
}

async function setTextSize(page: Page, size: string) {
  await page.evaluate(async fontSize => {
    document.documentElement.style.fontSize = fontSize;
    await new Promise(requestAnimationFrame);
  }, size);
}

async function expectNothingClippedInLargeText(page: Page) {
  await setTextSize(page, '200%');
  const faults = async () => [
    ...(await page.evaluate(clippedTexts)),
    ...(await page.evaluate(crampedAreas)),
  ];
  const message = `clipped on ${page.url()} at ${page.viewportSize()!.width}`;
  await expect.configure({soft: true}).poll(faults, {message, timeout: 2_000}).toEqual([]);
  await setTextSize(page, '');
}

/** Returns once the app has heard of the new size and drawn a frame. */
export async function resize(page: Page, size: ViewportSize): Promise<void> {
  await page.setViewportSize(size);
  await page.evaluate(async ({width}) => {
    do await new Promise(requestAnimationFrame);
    while (innerWidth !== width);
    await new Promise(requestAnimationFrame);
  }, size);
}

/** Narrows the window to 320 points and doubles the text, checks, and restores both. */
export async function expectNothingClipped(page: Page): Promise<void> {
  const viewport = page.viewportSize()!;
  await resize(page, {width: 320, height: 568});
  await expectNothingClippedInLargeText(page);
  await resize(page, viewport);
}

/** Both checks at a tablet's and a laptop's width, in one colour scheme each. Ends in the light one. */
export async function expectSoundWhenWide(page: Page): Promise<void> {
  const viewport = page.viewportSize()!;
  for (const [size, colorScheme] of [
    [TABLET, 'dark'],
    [LAPTOP, 'light'],
  ] as const) {
    await resize(page, size);
    await switchScheme(page, colorScheme);
    await expectAccessible(page);
    await expectNothingClippedInLargeText(page);
  }
  await resize(page, viewport);
}
