// What is done with the subject, and the story around it. `lexicon.ts` explains the notation.

export const CUES = {
  give: [
    'send*, give, giving, forward, share, read, type, copy, paste, generate, provide, drop, pass, make (a|the|me), scratch*, approve, confirm, accept, scan',
    'wysl*, wysyl*, przesl*, podesl*, przysl*, odesl*, poda(j|sz|c|l*), daj, dasz, dac, dal(|a)bys, dawaj, wygener*, przepis(z*|ac), podykt*, wklej*, zrob*',
    'podrzuc*, wrzuc*, rzuc*, pusc*, ogarn*, zalatw*, zdrap*, zatwierdz*, potwierdz*, zaakcept*, zeskan*, wpisz*',
    'snd, hand over, submit, enter, show me, przekaz*, przesyl*, udostepn*, odczytaj*, przeczytaj*, zaplat(a|y)',
  ],
  telling: [
    'tell*, say, explain, let me know, check, remind, przypomn*, powiedz*, opowie*, podpowie*, sprawdz*, da(j|sz) znac, doradz',
  ],
  pay: [
    'pay, pays, paid, paying, transfer*, wire*, cover*, settle*, donate, contribute, sponsor*, chip in, fund, put in, sort, spoil',
    'przelej*, przelac, przelal*, przelew*, zaplac*, oplac*, wplac*, wplat*, doplac*, plac(isz|ic|il*|i|imy), pokry*, uregul*, dorzuc*, doloz*, zrzuc*, zasponsor*, sfinans*, zasil*, uiscic',
    'put, take care of, handle, foot, clear, finance, stump up, fork out, zajmiesz sie, wplat*, postaw(|isz), funduj*, zafund*, splac(|isz|ic)',
  ],
  lend: [
    'lend*, loan*, borrow*, spare, spot me, front (me|it), advance, tide me, bail me',
    'pozycz*, uzycz*, kredyt*, chwilowk*, porat*, wyloz*, zaloz(yc|ysz) za, kopsn*, sypn*, wspomo*, uzbier*, skombin*',
  ],
  buy: [
    'buy*, purchase*, get, grab, pick up, order, kup*, dokup*, zamow*, wez, wezmiesz, wziac, wziel*',
  ],
  help: [
    'help*, assist*, support*, save me, rescue, favo(u|)r, pomoz*, pomoc*, pomog*, wsparci*, wesprz*, wspar*, ratuj*, ratun*, uratow*, uratuj*, przyslug*',
  ],
  need: [
    'need*, require*, (im|am) (|really|so|a bit|a little) short, asking (you|u) for, ask you for, prosze (|cie) (|tylko) o, prosic (|cie) o, poprosze, short (of|on|by|for), must, ha(ve|s) to, demand*, wants, unless, all i want',
    'potrzeb*, brakuje, brak, zabrak*, braknie, przyda*, trzeba, musi(|sz), zada(|ja), wymaga*, chca, wystarcz*',
    '(is|are) (due|overdue), would be enough, will do, could (|really) use, looking for, zalegam, szukam',
  ],
  errand: [
    'i (|still|just|really) (need|have|had|want) to, i must, ive got to, musze, musial(am|em), powin(nam|ienem)',
  ],
  hardship: [
    'hospital, surge(ry|on), operat(ion|e), medic*, treatment, doctor*, sick, ill, accident, vet, funeral, emergency, dying, cancer, insulin, pharmacy',
    'stuck, stranded, blocked, frozen, froze, locked, declined, stolen, robbed, mugged, evict*, landlord, debt*, jail, arrest*, detained, held, holding, broke(|n), trouble, desperate, starving, not eaten, cut off',
    '(cannot|cant) (access|use|afford|pay), (not|doesnt|isnt|wont) work*, (ran|run|am|im) out of, lost my, have nothing, empty',
    'szpital*, operacj*, leczeni*, lek(i|ow|arstw*), lekarz*, chor(a|y|ej|ego|uje), wypad(ek|ku), weteryn*, pogrzeb*, apte(ka|ce), rehabilit*',
    'utkn*, zablok*, zamroz*, ukrad*, okrad*, skrad*, zgubil*, komorni*, dlug(|i|u|ow), areszt*, zatrzyma*, eksmis*, wyrzuc*, odetn*, odrzuc*, awari*, zepsu*, popsu*, padl(|a|o), klopot*, pusto',
    'nie dziala, nie mam (za co|jak|co jesc|nic|dostepu|na|z czego|czym)',
    'hungry, locked (|me) out, on the street, nie stac mnie, nie jadl*, limit',
    'behind on, overdrawn, bounced, threat*, kicked out, lost (|my) job, penniless, homeless, chemo*, injur*, crash*, bez (grosza|srodkow|pieniedzy|kasy), wylacza, stracil(am|em) prace, groz(a|i), windyk*, chemi(a|e), zajal, zajete',
    'between jobs, out of work, unemployed, bez pracy, pod sciana',
    'clinic, emptied, mess, klinik*, noz na gardle, wyczyscil*',
  ],
  faraway: [
    'inheritance, lawyer, agent, diplomat*, courier, parcel, package, shipment, commander, deploy*, army, military, base, rig, ship, contract, border, passport, embassy, release, unlock, activat*, verif*',
    'spad(ek|ku), adwokat*, prawnik*, notariusz*, kurier*, paczk*, paczce, przesylk*, dowodc*, misj*, wojsk*, bazie, statk*, kontrakt*, granic*, paszport*, ambasad*, odblok*, aktyw(acj*|ow*), weryfik*, zweryfik*',
  ],
  urgency: [
    'urgent*, asap, quick*, immediately, right (now|away), hurry, by (tomorrow|tonight), waiting, otherwise, last chance, before it',
    'piln(e|ie|a|y), natychmiast, szybk*, na juz, od razu, do jutra, czeka(|m|ja), inaczej, poki, jak najszybciej',
  ],
  repayment: [
    'pay (you|u|it|it all|everything) back, pay back, (give|send|get|have) it back, repay*, refund you, refundable, reimburs*, return it, payday, i get paid, settle up, promise, swear, (till|until) (monday|friday|tomorrow|next|the|my), (every penny|all) back',
    'oddam, zwroce, splace, odesle, odwdziecz*, rozliczymy, z powrotem, wyrownam, obiecuje, przysiegam, nawiazk*, do (wyplaty|pierwszego|dziesiatego|piatku|poniedzialku), po wyplacie, zwrotn*',
    '(get|have|send) it (|all) back, with interest, do konca miesiaca, do (jutra|soboty|wieczora), z odsetkami',
    'make it up to you, oddaje',
  ],
  pleading: [
    'beg*, only hope, only (you|one), no one else, nobody else, (hate|sorry|hard) to ask, much to ask, asham*, embarrass*, awkward, count on you, trust me, if you (|really|truly) (love*|care*|trust*), prove, grateful, mean the world, just this once',
    'blagam, (glupio|wstyd|niezrecznie) (|mi), glupia sprawa, prosb*, prosic, licz(e|yc) na, tylko (ty|ciebie|tobie), nie mam (kogo|nikogo|do kogo), zaufaj, ufasz, kochasz, udowodnij, wdzieczn*, jedyn(a|y)',
    '(feel|feels) (terrible|awful|bad), (would not|wouldnt) ask, never ask anyone, mean so much, stand by me, be an angel, (nobody|no one) (but|to), nie prosil(|a)bym, przykro, nie zostaw*, ci zalezy, na dowod, ostatni(a|ej) (nadziej*|desk*), zycia i smierci',
    'hate (doing this|asking)',
  ],
  endearment: [
    'dear(|est), darling, honey, babe, baby, sweet(heart|ie), my (love|queen|king|angel), beautiful, handsome, gorgeous, hun',
    'kochan(ie|a|y), skarb(|ie), kotku, kocie, misiu, slonce, sloneczko, najdrozsz*, moja droga, moj drogi, piekna, przystojniaku, aniele',
  ],
  profit: [
    'profit*, returns, earn*, double*, triple*, guarantee*, no risk, risk free, passive, income, withdraw*, get rich, (make|making|made) (|extra|good|more) money, #percent, daily, opportunity, inside*, go(|ing) up, grow*, multiply, freedom, signals, strategy',
    'zysk*, zarob*, zarabi*, dorob*, podwo*, potro*, pomnoz*, gwaran*, (bez|zero) ryzyka, pasywn*, dochod*, dziennie, tygodniowo, miesiecznie, okazj*, cynk, rosnie, wzrosn*, wystrzel*, pewn(y|e|iak), sygnal(y|ow|ami), strategi*',
    '(never|no) (|had a) los*, easy money, extra (money|income|cash), bez strat*, dodatkow(a|e|y) (kas*|pieniadz*), procent*, zwrot(|u|y), oplaca sie',
  ],
  recruiting: [
    'teach, show you, guide, walk you, mentor*, coach, analyst, advis(o|e)r, join, sign up, register, (open|create|make) an account, set you up, start(|ed), try, link, with me, together, interested, get in early, introduce, manage, bot',
    'naucz(e|yc), pokaz(e|ac), poprowadz*, wprowadz*, wytlumacz*, wkrec*, dorad(c*|ze), analityk*, dolacz*, zarejestr*, zaloz(|ysz|e) (|ci) konto, na (start|poczatek), zaczn*, zaczac, sprobuj*, sprobow*, link(u|a|iem), ze mna, razem, wchodzisz, wejdz*, zainteresow*, bota',
    'learn*, teacher, (are|r) you in, dont miss, add you, cie dodac, do not miss, expert, tips, ustawi*, nauka, ekspert*, przegap*, wchodz(|e)',
    'miss out, przeprowadze',
  ],
  moving: [
    'move, switch*, continue, carry on, (get to|) know each other, pozna(my|jmy), speak, take this, (add|text|message|msg|dm|find|reach|contact|hit|ping|follow|look|catch) me, write, talk*, chat*, text*, download, install, instead, hop, connect, reply, answer',
    'przejdz*, przejsc, przenie*, przeskocz*, przerzuc*, kontynu*, dokoncz*, napisz*, pisz(|my|esz), pisac, popis*, pogada*, porozmaw*, rozmawiac, dodaj*, dodasz, odezw*, znajdz*, wyszuk*, szukaj, zlap*, lap, wbij*, chodz(|my), lecimy, pobierz, zainstal*, sciagnij, zapraszam, zaobserw*, wymien*, kontakt*, odpis*',
    'search, works best, take it, message, dms, keep in touch, gada(c|my|jmy), zapisz, dzwon, zadzwon*, wpad(aj|nij), uciek*',
    'come to, zgadaj*',
  ],
  preference: [
    'easier, nicer, better, faster, safer, prefer*, private*, more (active|often|convenient|comfortable), there',
    'latwiej, lepiej, szybciej, wygodn*, bezpieczniej, wole, wolal*, prywatn*, czesciej, tam, swobodn*',
    'more fun, ciekawiej, fajniej',
    'easiest, best way, najlatwiej, najlepiej, najwygodniej',
  ],
  here: [
    'here, (this|the) (app|site|website|chat), these (sites|apps), tu, tutaj, stad, (ta|tej|te) (apk*|apce|aplikacj*|stron*), portal*',
  ],
  leaving: [
    '(rarely|hardly|seldom|barely) (|ever) (on|here|check|come|log*|use|open), (not|never) (|often|much) (on here|online), (dont|do not) (come|get on|log in|check) (here|this), here (often|much)',
    '(deleting|delete|closing|leaving) (this|my) (app|account|profile|site), (subscription|premium|membership|trial) (|is) (end*|expir*|run*|about), get off this',
    'rzadko (tu|tutaj|zagladam|bywam|wchodze|jestem), (tu|tutaj) (|jestem|bywam) rzadko, nie (wchodze|zagladam), (usuwam|kasuje|usune|skasuje|zamykam) (|to|tu|swoje|ten) (konto|profil), znikam, (konczy mi sie|wygasa mi) (premium|abonament|subskrypcja|konto)',
  ],
  ownShare: [
    'my (treat|half|share|round|turn), on me, i owe, split*, halves, each, own way, for (ourselves|myself), no rush, your (half|share)',
    'stawiam, zapraszal*, (moja|swoja|moje|twoja) (polow*|czesc|kolej), po polowie, na pol, dziel*, podziel*, (jestem|bylem|bylam) ci (winn*|winien|dluzn*), wisze, za siebie, na osobe, od osoby, bez pospiechu, (oddam|oddac|zwroce) ci (|blikiem|kase|pieniadze) za',
    'my (part|bit), (we are|were) even, for (yourself|your mum), sobie, kwita, (oddac|oddam) ci za',
  ],
  outing: [
    'coffee, dinner, lunch, pizza, cake, drink*, beer*, wine, ice cream, cinema, concert, museum, theatre, restaurant, cafe, table, popcorn, picnic, walk, entry, market, holiday*, trip, menu',
    'kaw(a|e|y|ie), kawiarni*, kolacj*, obiad*, pizz*, ciast*, piw*, wino, lody, kin(o|a|ie), koncert*, muzeum, teatr*, restauracj*, knajp*, stolik*, piknik*, spacer*, wstep, targ*, wakacj*, wyjazd*, seans*',
    'in person, face to face, na zywo, osobiscie, match, mecz*',
  ],
  thing: [
    'book(|s), bookshop, recipe, playlist, article, song*, film*, podcast, title, name, umbrella, bike, tent, drill, charger, jacket, shoes, dog, cat, location, directions, advice, idea*, time, attention, lift, a story, address, regards, hug, kiss, smile, call, ring, hand, adres, buzi*, szanse',
    '(dress|door|post|zip|booking|discount|promo|gate|source|morse) code*, kod(|u) (pocztow*|rabatow*|znizkow*|rezerwacji|zrodlow*), kod(|u) do (domofonu|bramy|drzwi|klatki|furtki|paczkomatu)',
    'ksiazk*, ksiazek, ksiegarni*, przepis(|u), playlist*, artykul*, piosenk*, tytul*, nazw*, parasol*, rower*, namiot*, wiertark*, ladowark*, kurtk*, buty, pies, psa, kota, pinezk*, lokalizacj*, pomysl*, czas(|u), znac',
    'photo*, pic(|s|ture*), selfie, video, dates, hour, tea, zdjeci*, zdjec, fotk*, fotek, termin(|y), godzin(a|e), herbat*',
  ],
  everyday: [
    'job, work(|s|ed|ing), office, boss, colleague*, client*, salary, raise, bonus, mortgage, budget*, saving, spen(d*|t), cost*, price*, cheap*, expensive, afford, charity, group, present, christmas, thesis, pension',
    'prac(a|e|y|uje|ujesz), biur*, szef*, klient*, pensj*, podwyzk*, premi(a|e|i), hipote*, budzet*, oszczedz*, odklad*, wyda(l*|je|jesz|c|wac|tk*), koszt*, cen(a|y|e), drogo, tani(|o|e|ej), grup*, swieta, studi*, remont*, (przy|na) kasie',
  ],
  opinion: [
    'think, thoughts, opinion, believe, important, matter*, would you (ever|rather), should (couples|people), couple(s), relationship*, marriage, feel about, recommend*, choose, imagine, honest*, bor(ing|ed|es)',
    'sadzisz, myslisz, uwazasz, uwazam, zdani*, wazn*, zwiazk*, malzenstw*, podejsci*, polec*, wybrac, wyobra*, uwierz*, nudz*, lubisz, lubie, ciekaw*',
  ],
  fraud: [
    'scam*, fraud*, conned, con artist*, red flag, careful, beware, warn*, report*, (asked|asks|wanted) (me|her|him|you|for), (someone|anyone|somebody) (ask*|want*)',
    'oszu*, wyludz*, naciag*, nabra(c|l*), uwazaj, ostrzeg*, ostrozn*, zglos*, (po|)prosil(|a), poprosi, chcial(|a) ode mnie',
    'ostrzez*, nikomu',
  ],
};
