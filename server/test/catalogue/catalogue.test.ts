import {expect, test} from 'vitest';
import {findCities, getCatalogue} from '#contract/catalogue/endpoints';
import {townLabel} from '#contract/catalogue/townLabels';
import {startWorld} from '../support/world.ts';

test('towns are found as people type them, and namesakes can be told apart', async () => {
  const {stranger} = await startWorld();
  const find = async (q: string, language = 'en') =>
    (await stranger.call(findCities, {query: {q}, headers: {'accept-language': language}})).items;

  const expected = {
    lodz: 'Łódź',
    ' ŁÓDŹ ': 'Łódź',
    Warsaw: 'Warszawa',
    mokotow: 'Warszawa',
    'bielsko  biala': 'Bielsko-Biała',
    'Krako\u0301w': 'Kraków',
    'zielona-g': 'Zielona Góra',
    Londyn: 'London',
    bielskobiala: 'Bielsko-Biała',
    'Gorzów Wlkp.': 'Gorzów Wielkopolski',
    'Środa wlkp': 'Środa Wielkopolska',
    'Nakło n. Notecią': 'Nakło nad Notecią',
    'Kraków, Poland': 'Kraków',
    'Berlin Niemcy': 'Berlin',
  };
  for (const [typed, name] of Object.entries(expected))
    expect((await find(typed))[0]?.name, typed).toBe(name);

  const namesakes = (await find('zarzecze')).filter(({name}) => name === 'Zarzecze');
  expect(namesakes.length).toBeGreaterThan(3);
  expect(new Set(namesakes.map(({region}) => region)).size).toBe(namesakes.length);
  expect((await find('berlin', 'pl'))[0]).toEqual({
    id: '2950159',
    name: 'Berlin',
    region: 'Niemcy',
  });
  expect((await find('Osiek, woj. świętokrzyskie'))[0]?.region).toBe('świętokrzyskie');
  expect(await find("qqq'; --")).toEqual([]);

  const {values, interests} = await stranger.call(getCatalogue);
  expect(values).toEqual(
    expect.arrayContaining(['love', 'friendship', 'fidelity', 'honesty', 'family']),
  );
  expect(new Set(interests).size).toBe(100);
});

test('a city abroad is found and named in Polish, and its namesake is not mistaken for it', async () => {
  const {stranger} = await startWorld();
  const inPolish = async (q: string) =>
    (await stranger.call(findCities, {query: {q}})).items.map(({name}) => townLabel(name, 'pl'));

  for (const typed of ['Monachium', 'monach', 'München', 'Munich'])
    expect((await inPolish(typed))[0], typed).toBe('Monachium');
  for (const name of ['Genewa', 'Akwizgran', 'Tarnopol', 'Koszyce', 'Nowy Jork', 'Praga'])
    expect(await inPolish(name)).toContain(name);
  expect((await inPolish('Geneva'))[0]).toBe('Genewa');
  expect((await inPolish('london')).slice(0, 2)).toEqual(['Londyn', 'London (CA)']);
});
