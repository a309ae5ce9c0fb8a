import type {Locator} from '@playwright/test';
import {giveCoins} from '../server/test/support/coins.ts';
import {expect, test} from './support/test.ts';

const path = '/premium';

/** Taps, and says whether a second tap on that spot would reach the app. No time passes between. */
function secondTapLands(target: Locator): Promise<boolean> {
  return target.evaluate(async (element: HTMLElement) => {
    element.scrollIntoView({block: 'center'});
    const {x, y, width, height} = element.getBoundingClientRect();
    const spot = {clientX: x + width / 2, clientY: y + height / 2};
    element.dispatchEvent(new PointerEvent('pointerup', spot));
    element.click();
    // React draws the result of a click in a microtask.
    await Promise.resolve();
    return !!document.elementFromPoint(spot.clientX, spot.clientY)?.closest('body > * *');
  });
}

test('a double tap neither lands on a dialog that opens nor falls through one that closes', async ({
  world,
  openAs,
}) => {
  const piotr = await world.approvedMember('Piotr');
  await giveCoins(world, piotr, 50);
  const page = await openAs(piotr, {path});

  expect(await secondTapLands(page.getByRole('button', {name: 'Boost for 20 coins'}))).toBe(false);
  const confirm = page.getByRole('button', {name: 'Boost now'});
  await confirm.click({trial: true});
  expect(await secondTapLands(confirm)).toBe(false);
  await expect(page.getByText('60 minutes left')).toBeVisible();
});
