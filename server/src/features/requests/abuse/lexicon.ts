// Entries are whole words without diacritics. A final `~` stands for any ending.
// Swearing that is aimed at nobody ("damn", "shit", "zajebiście") is left alone.

const listed = (entries: string) => entries.trim().split(/\s*,\s*/);
const each = (firsts: string, seconds: string, joint = ' ') =>
  listed(firsts).flatMap(first => listed(seconds).map(second => first + joint + second));

const ENGLISH = [
  ...listed(`
    fuck~, fuk, fck~, fcuk~, phuck~, motherfuck~, stfu, gtfo, kys, kill yourself, go die, piss off,
    bitch~, biatch~, slut~, whore~, hoe, skank~, cunt~, twat~, wank~, bastard~, asshole~, arsehole~,
    dumbass, dickhead~, douche~, moron~, retard, retarded, fag, faggot~, nigger~, nigga~, tranny,
    scumbag~, piece of shit, gold digger, screw you, rape,
    sex, sexy, sexting, horny, nude, nudes, porn, porno, anal, blowjob~, blow job, handjob~, bdsm,
    dick, dicks, dickpic~, cock, cocks, penis, pussy, vagina, clit, tits, titties, boobs, boobies,
    nipples, ass, arse, booty, cum, cumming, orgasm~, masturbat~, jerk off, jerking off, dildo~,
    milf, dtf, threesome, boner, panties, kinky, one night stand, friends with benefits, sugar daddy,
    sit on my face, spread your legs, bend you over, suck me, suck my, sleep with me, in my bed,
    you naked, get naked, naked pic~, naked photo~, undress you, lick you, bang you, spank you`),
  ...each(
    'you, u, ur, youre, youre a, youre an, youre so, you are, you are a, you are an, you are so, you look',
    'ugly, fat, stupid, dumb, idiot, loser, pig, cow, hag, pathetic, disgusting, worthless, trash',
  ),
  ...each('ugly, fat, stupid, dumb, old', 'cow, pig, hag'),
];

const POLISH = [
  ...listed(`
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
    sponsoring, przespij sie ze mna, w moim lozku`),
  ...each('zrob, zrobisz, robisz, zrob mi, zrobisz mi', 'loda, laske'),
  ...each('nagie, naga, gole, rozbierane', 'zdjec~, fot~'),
  ...each(
    'ty, jestes, ale jestes',
    'brzydk~, grub~, glup~, tep~, zalosn~, oblesn~, idiot~, swini~, krow~, pedal~, pasztet~, zerem, smieci~',
  ),
  ...each('glupia, gruba, stara, tepa', 'krowo, krowa, babo, swinio, ropucho'),
];

export const ABUSIVE = [...ENGLISH, ...POLISH];

/** Taken out of a text before it is searched. */
export const INNOCENT = listed(`
  cum laude, moby dick, philip k dick, philip k. dick, same sex, opposite sex, sex and the city,
  sex pistols, sex education, seks w wielkim miescie, pussy cat, pussy riot, kick ass, hoe the`);
