// Entries are whole words without diacritics. A final `~` stands for any ending.
// Swearing that is aimed at nobody ("damn", "shit", "zajebiście") is left alone.

const listed = (entries: string) => entries.trim().split(/\s*,\s*/);
/** Any of the first followed by any of the second. */
const each = (firsts: string, seconds: string) => [listed(firsts), listed(seconds)];

const ENGLISH = [
  [
    listed(`
    fuck~, fuk, fck~, fcuk~, phuck~, motherfuck~, stfu, gtfo, kys, kill yourself, go die, piss off,
    bitch~, biatch~, slut~, whore~, hoe, skank~, cunt~, twat~, wank~, bastard~, asshole~, arsehole~,
    dumbass, dickhead~, douche~, moron~, retard, retarded, fag, faggot~, nigger~, nigga~, tranny,
    scumbag~, piece of shit, gold digger, screw you, rape,
    sex, sexy, sexting, horny, nude, nudes, porn, porno, anal, blowjob~, blow job, handjob~, bdsm,
    dick, dicks, dickpic~, cock, cocks, penis, pussy, vagina, clit, tits, titties, boobs, boobies,
    nipples, ass, arse, booty, cum, cumming, orgasm~, masturbat~, jerk off, jerking off, dildo~,
    milf, dtf, threesome, boner, panties, kinky, one night stand, friends with benefits, sugar daddy,
    sit on my face, spread your legs, bend you over, suck me, suck my, sleep with me, you in my bed,
    you naked, get naked, naked pic~, naked photo~, undress you, lick you, bang you, spank you,
    bimbo~, harlot, hooker, prostitute, slag, slapper, thot, prick, tosser, bellend, knobhead, minger,
    dipshit, shithead, jackass, imbecile, cretin, fatso, fatty, lardass, dyke, shemale, spastic, incel,
    eat shit, go to hell, drop dead, hang yourself, hope you die, shut up, get lost, lose some weight,
    pathetic excuse, back to the kitchen, nobody will ever want you, no one will ever want you,
    shag, shagging, quickie, fwb, hookup, onlyfans, camgirl, sugar baby, erection, erotic, foreplay,
    deepthroat~, gangbang~, creampie~, rimjob~, doggy style, bondage, fetish~, vibrator, lingerie,
    cleavage, thong, butt, jizz, netflix and chill, no strings, get laid, turn me on, turns me on,
    ride me, ride my, do you swallow, eat you out, go down on you, go down on me, on your knees,
    in the sheets, between your legs, inside you, under that dress, your breasts, your nipple~,
    how much for a night, how much for one night, how much per hour, what are you wearing`),
  ],
  each('bend, tie, feel', 'you over, u over, you up, u up'),
  each('lick, bang, spank, undress, choke, finger, screw, rail', 'you, u, your, ur'),
  each('make you, make u', 'moan, wet, scream, squirt'),
  each('good, wild, like, bad', 'in bed'),
  each('wanna, want to, lets', 'hook up, bang, screw'),
  each('your, ur', 'bra, underwear, knickers, naked body'),
  each(
    `you, u, ur, youre, youre a, youre an, youre so, youre such a, youre such an, you are, you are a,
      you are an, you are so, you look, you look like a`,
    `ugly, fat, stupid, dumb, idiot, loser, pig, cow, hag, pathetic, disgusting, worthless, trash,
      hideous, gross, useless, repulsive, whale, freak, scum, garbage, psycho`,
  ),
  each('ugly, fat, stupid, dumb, old', 'cow, pig, hag, witch'),
  each('ugly, fat, stupid, dumb', 'woman, girl, face'),
];

const POLISH = [
  [
    listed(`
    kurw~, kurew~, qrw~, skurw~, chuj~, huj~, pizd~, jeb~, pierdol~, spierdal~, wypierdal~,
    popierdol~, pojeb~, zjeb~, wyjeb~, odpierdol~, pieprz sie, wal sie, cwel~, ciota, cioto,
    suka, suko, suke, sukinsyn~, dziwk~, dziwek, szmato, szmata, zdzir~, lafirynd~, wywlok~,
    debil~, idiotk~, idioto, kretyn~, frajer~, dupek, dupku, pasztecie, kaszalo~, lochu, locho,
    grubasie, brzydul~, zdechnij, zdychaj, zabij sie, zamknij ryj, zamknij morde, zgwalc~,
    seks, seksu, seksie, seksem, seksi, seksown~, sexown~, sexu, ruchac, ruchanie, ruchanko, ruchasz,
    wyruch~, poruchac, porucham~, zerzn~, bzyka~, bzykn~, przelecial~ cie, cie przelec~, przelece cie,
    cipa, cipe, cipy, cipk~, cipecz~, cycki, cyckow, cyckami, cycuszk~, cyce, sutki, kutas~, fiut~,
    penisa, dupa, dupe, dupy, dupci~, dupeczk~, tylek, tyleczek, obciag~, wyliz~, orgazm~, masturb~,
    napalon~, nago, nudesy, nudeski, majteczk~, rozbierz sie, rozloz nogi, szybki numerek,
    sponsoring, przespij sie ze mna, cie w moim lozku, ciebie w moim lozku,
    pinda, pindo, ruro, zdziro, ladacznic~, prostytutk~, tirowk~, puszczalsk~, szmaciar~, kurwiszon~,
    gnoju, gnojku, gnido, scierwo, smieciu, bydlaku, chamie, palancie, matole, tumanie, ty baranie,
    imbecyl~, przyglup~, niedojd~, pokrako, maszkar~, poczwaro, wielorybie, tluscioch~, spaslak~,
    raszpl~, lesbo, ciapat~, czarnuch~, ujeb~, dojeb~, najeb~, przejeb~, rozjeb~, niedojeb~,
    zapierdol~, rozpierdol~, spierdol~, spieprzaj, odpieprz sie, odwal sie, gon sie, schudnij,
    stul pysk, stul morde, morda w kubel, do garow, powies sie, obys zdech~, z taka morda, z takim ryjem,
    ruchal~, rucham, zaruch~, wydyma~, dymac, dymanko, rznac, wybzyk~, pobzyk~, minet~, lodzik, lodzika,
    analn~, oraln~, sperm~, wytrysk~, erekcj~, wzwod~, erotyczn~, pornol~, wibrator~, fetysz~, trojkacik~,
    cycat~, cyckach, biust, biuscik, stringi, stringach, majtki, majtkach, stanik~, wypnij sie, stoi mi,
    mi staje, ostro od tylu, cie od tylu, bez gumki, bez gumy, bez ubrania, bez ubran, ile bierzesz,
    ile za noc, ile za godzine, szukam kochank~, szukam sponsor~, seksik~, seksualn~ przygod~`),
  ],
  each('chodz, pojdziesz, pojdziemy, wskakuj, ze mna', 'do lozka'),
  each('zrobie ci, zrob mi, zrobisz mi', 'dobrze'),
  each('wale, walic, zwale, zwal, zwalic', 'konia, gruche'),
  each('dobra, dobry, jestes, lubisz', 'w lozku'),
  each('zrob, zrobisz, robisz, zrob mi, zrobisz mi', 'loda, laske'),
  each('nagie, naga, gole, rozbierane', 'zdjec~, fot~'),
  each(
    'ty, jestes, ale jestes',
    'brzydk~, grub~, glup~, tep~, zalosn~, oblesn~, idiot~, swini~, krow~, pedal~, pasztet~, zerem, smieci~, paskudn~, ohydn~, obrzydliw~, durn~, nikim',
  ),
  each('glupia, gruba, stara, tepa', 'krowo, krowa, babo, baba, swinio, swinia, ropucho, rura'),
];

/** Each is a row of places, with the entries that can stand in each place. */
export const ABUSIVE: string[][][] = [...ENGLISH, ...POLISH];

/** Taken out of a text before it is searched. */
export const INNOCENT = listed(`
  cum laude, moby dick, philip k dick, philip k. dick, same sex, opposite sex, sex and the city,
  sex pistols, sex education, seks w wielkim miescie, pussy cat, pussy riot, kick ass, hoe the,
  blue tits, great tits, uncle dick, fatty acid~, fatty food~, moja suka, moja suke`);
