import * as fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {allTowns, regionLabel, searchTowns} from './index.ts';

const first = (typed: string) => {
  const town = searchTowns(typed)[0];
  return town && `${town.name}, ${regionLabel(town, 'en')}`;
};

test.each([
  [
    'Warszawa, mazowieckie',
    'Warszawa Mokotów; Warszawa-Praga; W-wa; wawa; Варшава; 00-950; m.st. Warszawa; Polska, Warszawa; pod Warszawą',
  ],
  [
    'Kraków, małopolskie',
    'Nowa Huta; 30-001 Kraków; Kraków 30-001; Krk; Краків; Краков, Польша; Podgórze, Kraków; ul. Długa 5, Kraków; okolice Krakowa; Qqq k. Krakowa',
  ],
  [
    'Wieliczka, małopolskie',
    'Wieliczka k. Krakowa; Wieliczka koło Krakowa; Wieliczka k/Krakowa; Wieliczka pod Krakowem; Wieliczka k. Kra; Wieliczka near Cracow; Wieliczka, Kraków',
  ],
  ['Koło, wielkopolskie', 'Koło; 62-600 Koło; Koło k. Konina; Koło, wielkopolskie'],
  ['Gdańsk, pomorskie', 'Wrzeszcz; Gdańsk Stare Miasto; Danzig; Гданськ; Trójmiasto'],
  ['Wrocław, dolnośląskie', 'Вроцлав; Breslau; W-w; Wrocław, Dolny Śląsk'],
  ['Zielona Góra, lubuskie', 'Z. Góra; Зелена Гура'],
  ['London, United Kingdom', 'London, UK; Londyn, Anglia; London SW1A 1AA; Лондон'],
  ['London (CA), Canada', 'London, Canada; London, Ontario, Canada'],
  ['Paris (US), TX, United States', 'Paris, Texas; Paris TX'],
  ['Crewe, United Kingdom', 'Crewe; Crewe, Cheshire'],
  ['Galway, Ireland', 'Galway; Galway, Irlandia; Co. Galway'],
  ['St Albans, United Kingdom', 'St. Albans, England; Saint Albans UK'],
  ['Kyiv, Ukraine', 'Київ; Киев; Kijów; Kiev'],
  ['Berlin, Germany', 'ber; Berlin Kreuzberg; Kreuzberg; 10115 Berlin, Deutschland'],
  ['Słupia pod Kępnem, wielkopolskie', 'Słupia pod Kępnem'],
  ['Brochów, mazowieckie', 'Brochów'],
  ['Waterloo, Canada', 'Waterloo'],
  ['Bo, Sierra Leone', 'Bo, Sierra Leone'],
  ['Tromsø, Norway', 'Tromso'],
  ['New York City, NY, United States', 'NYC; New York, USA; Nowy Jork'],
])('%s is found as people write it', (town, spellings) => {
  for (const typed of spellings.split('; ')) expect.soft(first(typed), typed).toBe(town);
});

test.each([
  ['Józefów k. Warszawy', 'mazowieckie'],
  ['Józefów koło Biłgoraja', 'lubelskie'],
  ['Osiek pod Oświęcimiem', 'małopolskie'],
  ['Dobra k. Szczecina', 'zachodniopomorskie'],
  ['Dobra k. Nowego Sącza', 'małopolskie'],
  ['Supraśl k. Białegostoku', 'podlaskie'],
])('the neighbour in %j chooses among namesakes', (typed, region) => {
  const town = searchTowns(typed)[0]!;
  expect(town.name).toBe(typed.split(' ')[0]);
  expect(town.region).toContain(region);
});

test('an unknown word or a postcode never discards a correct name', () => {
  const towns = allTowns().filter(town => town.country === 'PL' && town.population > 5000);
  const noise = fc.constantFrom('qqq', 'centrum', '12-345', 'xyzzy,');
  fc.assert(
    fc.property(fc.constantFrom(...towns), noise, fc.boolean(), (town, word, before) => {
      expect(searchTowns(before ? `${word} ${town.name}` : `${town.name} ${word}`)).toContain(town);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('no two towns look alike in the list', () => {
  const labels = allTowns().map(town => [town.name, town.region, town.country].join());
  expect(new Set(labels).size).toBe(labels.length);
});

test('a repeated search does not work out country names again', () => {
  searchTowns('san x');
  const naming = vi.spyOn(Intl.DisplayNames.prototype, 'of');
  searchTowns('san y');
  expect(naming).not.toHaveBeenCalled();
  naming.mockRestore();
});
