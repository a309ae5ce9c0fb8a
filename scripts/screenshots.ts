// Regenerates the README's pictures in docs/screenshots from a throwaway demo.
import {execFileSync} from 'node:child_process';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {chromium, type BrowserContextOptions, type Page} from '@playwright/test';
import sharp from 'sharp';
import {CHROMIUM, LAPTOP, PHONE} from '../e2e/support/browser.ts';
import {startDemo} from '../server/demo/demo.ts';

const root = resolve(import.meta.dirname, '..');
const folder = join(root, 'docs/screenshots');
const SETTLE_MS = 800;

execFileSync(process.execPath, ['scripts/build-web.ts', 'demo'], {cwd: root, stdio: 'inherit'});
await mkdir(folder, {recursive: true});

await using cleanUp = new AsyncDisposableStack();
const dataDir = await mkdtemp(join(tmpdir(), 'screenshots-'));
cleanUp.defer(() => rm(dataDir, {recursive: true, force: true}));
const demo = await startDemo(
  {DATA_DIR: dataDir, PORT: '0'},
  {webRoot: join(root, 'dist/web-demo')},
);
cleanUp.defer(() => demo.stop());
const browser = cleanUp.use(await chromium.launch(CHROMIUM));

const press = (page: Page, name: RegExp) => page.getByRole('button', {name}).first().click();

async function enterAs(persona: RegExp, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({
    ...PHONE,
    deviceScaleFactor: 2,
    serviceWorkers: 'block',
    ...options,
  });
  await page.goto(demo.url);
  await press(page, persona);
  await page.getByRole('tablist').first().waitFor();
  return page;
}

async function shoot(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page
    .getByRole('progressbar', {name: /^(Loading|Wczytywanie)$/})
    .first()
    .waitFor({state: 'hidden'});
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete || image.loading === 'lazy'),
  );
  await sharp(await page.screenshot())
    .png({palette: true})
    .toFile(join(folder, `${name}.png`));
  console.log(`docs/screenshots/${name}.png`);
}

const ola = await enterAs(/^Ola/);
await shoot(ola, 'discover');
await ola.getByTestId('member-card').first().click();
await shoot(ola, 'profile');
await press(ola, /^You agree on/);
await shoot(ola, 'answers');
await ola.goto(`${demo.url}/messages`);
await ola.getByText('New matches').waitFor();
await shoot(ola, 'messages');
await press(ola, /bakery/);
// Once read, it has no line for new messages and fits the screen.
await ola.getByText('New messages').waitFor();
await ola.waitForTimeout(SETTLE_MS);
await ola.reload();
await ola.getByTestId('message').first().waitFor();
await shoot(ola, 'conversation');

await shoot(await enterAs(/^Jan/, {locale: 'pl-PL', colorScheme: 'dark'}), 'discover-dark-polish');

const laptop = {viewport: LAPTOP, deviceScaleFactor: 1};
await shoot(await enterAs(/^Ola/, laptop), 'discover-laptop');

const desk = await enterAs(/^Moderator/, laptop);
await desk.getByTestId('queue-item').first().click();
await shoot(desk, 'moderation');
