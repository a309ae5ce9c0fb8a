// Who does what for whom. `lexicon.ts` explains the notation.

const ENGLISH_COMMANDS =
  '(send|give|lend|loan|pay|wire|transfer|buy|get|grab|put|deposit|invest|open|download|install|add|text|message|write|find|tell|read|forward|top|go|help|cover|move|use|sign|join|book|take|make|scratch|approve|log|click|connect|reach|hit|follow|dm|drop|share|paypal|venmo|come|copy|spot|spare|pop|sell|contact|register|generate|purchase)';

export const GRAMMAR = {
  request: [
    '(can|could|would|will|cant|wont|might) (you|u), (can|could|may) i (borrow|have|get|ask)',
    '(you|u) (|only|just|first) (could|can|might|must|should|have to|need to|to), if (you|u)',
    'would (you|u) (mind|be able|be willing), do you think you, are you able, any (chance|way)',
    'possible',
    'please, pls, plz, kindly, i was (hoping|wondering), from you, by you',
    `(^|and|just|so|then|now|babe|baby|honey|dear|darling|love|hey) ${ENGLISH_COMMANDS}`,
    'prosze, poprosze, mozesz, musisz, (dasz|dalbys|dalabys) rade, w stanie, od ciebie, szansa',
    'mog(e|lbym|labym) (|cie) (prosic|liczyc|pozyczyc od|uzyc), idz, podjedz, powiedz',
    'powin(nas|ienes), masz (moze|pozyczyc), zebys, abys, bys',
    '(wy|prze|pode|przy|ode)sl(ij|esz|iesz), przelej(|esz), pozycz(|ysz), poda(j|sz), da(j|sz|waj)',
    '(w|za|o|do)plac(|isz), kup(|isz), zrob(|isz), wez(|miesz), pomoz(|esz), (po|u|)ratuj(|esz)',
    'doladuj(|esz)',
    '(w|do|pod|prze|)rzuc(|isz), (do|wy|za)loz(|ysz), pusc(|isz), wygeneruj(|esz), zainwestuj',
    'zainstaluj, zarejestruj, zaloguj, zatwierdz, potwierdz, zaakceptuj, przepisz, podyktuj, wklej',
    'zdrap, zeskanuj, kliknij, wejdz, pobierz',
    'napisz, pisz, dodaj, odezwij, znajdz, zlap, wbijaj, zostaw, dolacz, sprobuj, ureguluj, pokryj',
    'wesprzyj, wspomoz, (syp|kops|ogar)n(ij|iesz), zalatw(|isz), skocz(|ysz), sprzedaj, odpal',
    'you (|will) (be able|manage), ^ (is it|would it be) possible, mozliwosc, daloby sie, masz jak',
    'jakbys, gdybys, przekaz(|esz), uzycz(|ysz), blikni(j|esz), let me (use|have|borrow)',
    'how about you, wystarczy ze',
  ],
  hypothetical: [
    'would you (ever|rather|date|like|say|take|lend a|move), do you (ever|give|prefer|think)',
    'have you ever, what would, co bys, wolisz, wolal(|a)bys',
    '^ what would you, should i, ^ co bys, gdybys (wygral|mial)*',
  ],
  proposal: [
    'lets, (^|so|then|and|now|dear|babe) let us, (shall|can|could) we, we (can|could|should)',
    '(|^) why (not|dont), how about, ^ how about, ^ co powiesz na, co powiesz na, wanna, want to',
    'moze, mozemy, chcesz, co ty na',
  ],
  possession: [
    '(do|have) (you|u) (have|use|got), (are|r) (you|u) on, ^ got, you (got|on), whats (your|ur)',
    '^ (whats|what is) (your|ur), jaki masz, masz, uzywasz, korzystasz, jestes na',
  ],
  offer: [
    '(ill|i will|i can|let me|can i|shall i|i could|i want to|id like to|happy to) (pay|send|transfer|get|buy|cover|bring|lend|give|book|treat|blik)',
    'i (sent|paid|transferred|owe)',
    'zaplace, ja place, przeleje, wysle, przesle, kupie, postawie, pozycze, wezme, doplace',
    'zrobie (|ci) (przelew|blika), moge (|ci) (zaplacic|kupic|przelac|oddac|wyslac)',
    'moge ci pozyczyc, (przelal|wyslal)(am|em) ci',
    'moge ci, zwroce ci za, oddam ci (|blikiem) za, ile (|ci) (wisze|jestem)',
  ],
  toWriter: ['me, us, mi, mnie, mna, nam, nas'],
  forWriter: ['(for|to) (me|us), to my, on my behalf, (za|dla|do) mnie, dla nas, na moj(|e|a)'],
  writers: ['my, mine, moj(|a|e|ej|ego|ich|im|ej|emu), mym'],
  reader: ['you, youll, ty, ci, cie, ciebie, tobie, toba'],
  readers: ['your, ur, yours, twoj*, twoi*, swoj*'],
  others: [
    'he, she, his, her, him, people, friend(|s), brother, sister, nephew, niece, dad, mum',
    'grand(ma|mother|pa|father), parents, family, ex, everyone, someone, somebody, neighbour',
    'on(a|i), ludzie, koleg*, kolezan*, znajom*, przyjaci*, brat(|a|u), siostr*, tat(a|y|e)',
    'babci*, dziad*, rodzic*, rodzin*, wszyscy, ktos, sasiad*, jej, mu',
  ],
  past: [
    'was, were, had, did, once, ago, yesterday, last (year|week|month|night|time), finally',
    'used to, bought, got, gave, lost, sold, won, found, spent, paid, thanks, thank you',
    'byl(|a|o|y), kiedys, wczoraj, temu, wreszcie, w koncu, ostatnio, zeszl*, dzieki, dziekuje',
  ],
  habit: [
    'always, usually, often, every, sometimes, still, mostly, zawsze, zwykle, czesto, czasem',
    'ciagle, glownie, codziennie, nawet',
  ],
  denial: [
    'never, no need',
    '(|please) (dont|do not) (|ever|really) (send|give|lend|need|have to|use|want|worry|share|pay|buy|invest|like|understand)',
    '(not|wont) (sending|giving|ready|into|on|for me)',
    'nie (mam|ma) (insta*|whats*|telegram*|face*|snap*|messeng*), nic (|mi) nie, rather (not|stay)',
    'stay here, deleted',
    'nigdy',
    'nie (musisz|trzeba|potrzebuje|podawaj|podaje|podam|wysylaj|przelewaj|pozyczaj|pozyczam|uzywam|korzystam|chce|martw|znam|inwestuje|kupuj|oddawaj)',
    'na razie, zostanmy, (usunal|usunel|skasowal)*',
    'nie (poprosze|lubie pozyczac|potrzeba|przejmuj|wysle|pozycze|dam|zamierzam|ufam|rozumiem|przechodze)',
    'keep (your|the) (money|change), schowaj',
    'no debt*, zadnych',
    '(wole|wolalabym|wolalbym) (|na razie|jeszcze) (|pisac|zostac|rozmawiac) (tu|tutaj)',
    '(prefer|rather) (|to) (|keep) (chat|chatting|talk|talking|stay) here',
  ],
  question: ['?'],
  // Skipped, so that the words on either side count as neighbours.
  filler: [
    'the, some, any, this, that, these, those, them, for, with, out, just, only, really, maybe',
    'possibly, little, small, bit, few, couple, one, two, three, five, another, more, something',
    'anything, today, tonight, now, quick, about',
    'czy, sie, troche, pare, kilka, mal(y|a|e), drobn(a|y), niewielk*, jakis, jakas, jakies, jeden',
    'jedna, dwa, dwie, trzy, piec, ten, tej, tych, tylko, chociaz, jeszcze, cos, cokolwiek, dzis',
    'dzisiaj, teraz, bardzo, nie',
  ],
  enquiry: [
    '^ (what|how|which|where|who|why|is it|do they)',
    '^ (co|jak|jaki*|jaka|ile|gdzie|kto|kiedy|skad|ktor*|dlaczego), czy mozna, mozna',
  ],
};

/** Polish verbs show their person and mood in their endings, so these need no list. */
export const ENDINGS: [RegExp, keyof typeof GRAMMAR][] = [
  [/.bys$/, 'request'],
  [/..[eiya]sz$|..l[ae]s$/, 'reader'],
  [/..[aeiy]l[ae]m$|lismy$/, 'past'],
  [/...[zj]my$/, 'proposal'],
];
