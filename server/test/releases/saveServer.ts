import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {zipSync} from 'fflate';
import {exportMe} from '#contract/account/endpoints';
import {getMe} from '#contract/account/me';
import {getCoins} from '#contract/billing/endpoints';
import {getThread, listConversations, listMessages} from '#contract/chat/endpoints';
import {pathOf, type Endpoint} from '#contract/common/endpoint';
import {listDates} from '#contract/dates/endpoints';
import {getDealBreakers} from '#contract/dealBreakers/endpoints';
import {discover} from '#contract/discovery/endpoints';
import {listSavedSearches} from '#contract/discovery/savedSearches';
import {getNotificationSettings} from '#contract/notifications/endpoints';
import {listNotices} from '#contract/moderationNotices/endpoints';
import {listBlocks} from '#contract/blocks/endpoints';
import {listFavourites} from '#contract/favourites/endpoints';
import {getOpenApi} from '#contract/system/endpoints';
import {postgresProgram, startPostgres} from '../../../scripts/support/postgres.ts';
import {openSession} from '../../src/features/auth/index.ts';
import {say} from '../support/chat.ts';
import {storedKeys} from '../support/photos.ts';
import {scenarios, startStage} from '../support/stage.ts';
import {answerAt} from './served.ts';

const READS = [
  getMe,
  exportMe,
  getCoins,
  listDates,
  discover,
  getDealBreakers,
  listSavedSearches,
  getNotificationSettings,
  listNotices,
  listBlocks,
  listFavourites,
];

const save = (name: string, content: string | Uint8Array) =>
  writeFileSync(path.join(process.env.FIXTURE, name), content);

await using stack = new AsyncDisposableStack();
const postgres = stack.adopt(await startPostgres(), started => started.stop());
const stage = stack.adopt(await startStage({databaseUrl: postgres.url}), one => one.close());
const {world, hero} = stage;
const {settings} = world.deps;
settings.publicUrl = 'https://dating.example';

for (const scenario of scenarios) {
  await scenario.live?.(stage, {secret: 'Fictional', theirs: 'Invented'});
}
world.clock.advance({minutes: 1});
await say(await world.approvedMember('Łukasz'), hero, 'Dzień dobry! Herbata w środę? 🍵');
const {accessToken, refreshToken} = await openSession(world.db, world.deps, hero.id);

const answers = {};
async function record(url: string) {
  return (answers[url] = await answerAt(world.server.http, accessToken, url));
}
const read = (endpoint: Endpoint, params?: object) => record(pathOf(endpoint, params));

for (const endpoint of READS) await read(endpoint);
for (const {id, partner} of (await read(listConversations)).items) {
  await read(listMessages, {id});
  await read(getThread, {userId: partner.userId});
}
for (const {url, cardUrl, thumbUrl} of answers[pathOf(getMe)].profile.photos) {
  for (const size of [url, cardUrl, thumbUrl]) await record(size.slice(settings.publicUrl.length));
}

const {publicUrl, secret} = settings;
const savedAt = world.clock.now();
save('server.json', JSON.stringify({savedAt, publicUrl, secret, refreshToken, answers}));

writeFileSync(process.env.OPENAPI_FILE, (await hero.send(getOpenApi)).body);

const media = (await storedKeys(world)).map(key => [
  key,
  readFileSync(path.join(settings.dataDir, 'media', key)),
]);
save('media.zip', zipSync(Object.fromEntries(media)));

// Plain statements, without psql's own commands, so that the embedded database can run them too.
const dump = execFileSync(postgresProgram('pg_dump'), ['--no-owner', '--inserts', postgres.url]);
save('database.sql.gz', gzipSync(dump.toString().replace(/^\\(un)?restrict .*$/gm, '')));
