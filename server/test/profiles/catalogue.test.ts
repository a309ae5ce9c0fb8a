import {expect, test} from 'vitest';
import {findCities, getCatalogue} from '#contract/catalogue/endpoints';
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
