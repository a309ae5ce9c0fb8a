import type {Locator, Page} from '@playwright/test';

export const GDANSK = '3099434';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** The names on the mounted member cards, from the top. */
export function cardNames(page: Page): Promise<string[]> {
  return page
    .getByTestId('member-card')
    .filter({visible: true})
    .evaluateAll(cards =>
      cards
        .filter(card => !card.closest('[aria-hidden=true]'))
        .map(card => card.textContent.split(',')[0]!),
    );
}
