// What people call Polish cities and their parts, where GeoNames does not know it.

export const ABBREVIATIONS: Record<string, string> = {
  Warszawa: 'W-wa, Wawa, Wwa, Stolica',
  Kraków: 'Krk, K-ów',
  Wrocław: 'W-w, Wro',
  Łódź: 'Ldz',
  Poznań: 'Pzn, P-ń',
  Gdańsk: 'Gdn, Trójmiasto, Tricity',
  Gdynia: 'Trójmiasto, Tricity',
  Sopot: 'Trójmiasto, Tricity',
  Szczecin: 'Szn, Sz-n',
  Bydgoszcz: 'Bdg, B-szcz',
  Lublin: 'Lbn',
  Katowice: 'K-ce, Ktw',
  Białystok: 'B-stok',
  Częstochowa: 'Cz-wa, Cz-owa',
  Sosnowiec: 'S-c, S-ec',
  'Bielsko-Biała': 'B-B',
  'Kędzierzyn-Koźle': 'K-K',
  'Tarnowskie Góry': 'Tarn. Góry',
};

export const ABBREVIATIONS_ABROAD: Record<string, string> = {
  'New York City': 'NY, NYC',
  'Los Angeles': 'LA',
  'San Francisco': 'SF',
  'Frankfurt am Main': 'FFM, Frankfurt',
  'Saint Petersburg': 'SPb, Питер',
};

export const DISTRICTS: Record<string, string> = {
  Warszawa:
    'Gocław, Grochów, Saska Kępa, Bródno, Tarchomin, Muranów, Powiśle, Służew, Służewiec, Natolin, Sadyba, Stegny, Okęcie, Jelonki, Anin, Falenica',
  Kraków:
    'Nowa Huta, Podgórze, Krowodrza, Bronowice, Prądnik Biały, Prądnik Czerwony, Dębniki, Grzegórzki, Zwierzyniec, Łagiewniki, Swoszowice, Bieżanów, Prokocim, Czyżyny, Mistrzejowice, Bieńczyce, Ruczaj, Kurdwanów, Płaszów',
  Łódź: 'Bałuty, Widzew, Polesie, Górna, Retkinia, Teofilów, Chojny, Radogoszcz, Olechów',
  Wrocław: 'Fabryczna, Psie Pole, Nadodrze, Ołbin, Gaj, Jagodno, Oporów, Brochów, Leśnica',
  Poznań:
    'Jeżyce, Grunwald, Wilda, Rataje, Winogrady, Piątkowo, Łazarz, Naramowice, Dębiec, Sołacz',
  Gdańsk:
    'Wrzeszcz, Oliwa, Przymorze, Zaspa, Orunia, Brzeźno, Osowa, Morena, Jasień, Stogi, Żabianka, Nowy Port',
  Gdynia: 'Orłowo, Chylonia, Oksywie, Redłowo, Obłuże, Witomino, Karwiny, Mały Kack, Wielki Kack',
  Szczecin: 'Prawobrzeże, Pogodno, Niebuszewo, Gumieńce, Pomorzany, Warszewo, Dąbie',
  Bydgoszcz: 'Fordon, Szwederowo, Bartodzieje, Wyżyny, Błonie, Kapuściska',
  Lublin: 'Czuby, Czechów, LSM, Kalinowszczyzna, Felin, Węglin, Wrotków',
  Katowice: 'Ligota, Nikiszowiec, Giszowiec, Brynów, Szopienice, Piotrowice, Bogucice, Koszutka',
  Białystok: 'Antoniuk, Bojary, Dziesięciny, Starosielce, Dojlidy',
  Toruń: 'Rubinkowo, Podgórz, Bydgoskie Przedmieście, Wrzosy',
};
