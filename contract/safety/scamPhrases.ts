import {anyOf} from './plainWords.ts';

// Every pattern here reads the output of `plainWords`: lower case, no diacritics or apostrophes.

export const BLIK = anyOf('blik(?:a|iem|u|owy)?');
export const BANK_CODE = anyOf(
  '(?:szescio|6.?) ?cyfrowy kod|kod z (?:aplikacji bank\\w+|banku|sms\\w*)',
  '(?:6|six).digit code|code from your bank\\w*',
);

export const GIFT_CARD = anyOf(
  'gift ?(?:cards?|vouchers?)|(?:steam|itunes|apple|google play|amazon|razer|prepaid) (?:cards?|vouchers?|codes?)',
  'kar\\w+ (?:podarunkow|upominkow|przedplacon)\\w+|bon\\w* podarunkow\\w+|paysafe\\w*|psc|doladowani[ea]|doladuj(?:esz)? mi',
  '(?:kart|kod)\\w* (?:do )?(?:steam|itunes|apple|google play|amazon)\\w*',
);

export const CRYPTO = anyOf(
  'crypto(?:currenc\\w+)?|krypto(?:walut\\w*)?|bitcoin\\w*|btc|usdt|tether|eth|ethereum|binance|fore(?:x|ks)\\w*',
  '(?:trading|investment) (?:platform|app|account)|platform\\w+ (?:inwestycyjn|tradingow)\\w+',
);

export const MONEY = anyOf(
  'money|cash|funds|loan|fees?|dollars?|euros?|pounds|bucks|quid|grand|hundred|thousand|usd|eur|pln|zl|zlotych|zlote',
  'pieniadz\\w*|pieniedz\\w*|pieniazk\\w*|kas[aey]|hajs\\w*|gotowk\\w+|pozyczk\\w+|oplat[aey]|clo',
  'przelew\\w*|zaliczk\\w+|kaucj\\w+|grosz\\w*|stow[eya]?|stowk\\w+|tysi[ae]\\w+|dolar\\w+|\\d+ ?(?:zl|pln|usd|eur|k)|(?:mi|me) \\d{2,}(?! ?(?:min|sec|sek|hour|godz|day|dni|photo|zdj))',
);
export const CURRENCY_SIGN = /[$€£] ?\d|\d ?[$€£]/;

/** The reader is told or asked to hand something over. */
export const HAND_OVER = anyOf(
  '(?:send|lend|loan|wire|transfer|give|buy|get|text|spot|read|forward|advance|front|paypal|venmo|revolut) (?:it to |them to )?me',
  '(?:can|could|would|will) (?:you|u) (?:\\w+ ){0,4}(?:send|lend|loan|wire|transfer|pay|cover|buy|spare|generate|share|pick up|get|top up|chip in|advance)',
  '(?:please|pls|kindly|just|you to|need to|must) (?:send|lend|wire|transfer|deposit)|you (?:must|have to|need to) (?:pay|buy)|(?:can|could|may) i borrow',
  '^(?:\\w+,? )?(?:send|wire|transfer|buy|pay)|help me (?:out|pay|cover)|if you (?:send|lend|pay|cover|could)',
  '(?:wy|prze|pode)sl(?:ij|esz|iesz)|przel(?:ej|ejesz)|pozycz(?:ysz)?|poda(?:j|sz)|wplac(?:isz)?|kup(?:isz)?',
  'wygeneruj(?:esz)?|oplac(?:isz)?|zaplac(?:isz)?|doladuj(?:esz)?|dasz mi|daj mi|da(?:j|sz|waj) (?:kod|blik\\w*)|wspomoz(?:esz)?|sypn(?:ij|iesz)|zrob(?:isz)? (?:mi )?(?:przelew|blik\\w*)',
  '(?:wyslal|przeslal|przelal|pozyczyl|podal|kupil|wplacil|oplacil|zaplacil|zalozyl|doladowal|podeslal|poratowal|wspomogl|wygenerowal|dorzucil)a?bys|poratuj(?:esz)?|wesprzesz|dorzuc(?:isz)? sie|doloz(?:ysz)?|przepisz|podyktuj|podrzuc(?:isz)?',
  '(?:mozesz|mogla?bys|dasz rade|dala?bys rade|musisz|prosze|wystarczy|trzeba|w stanie) (?:\\w+ ){0,3}(?:wyslac|przeslac|przelac|pozyczyc|podac|kupic|wplacic|oplacic|zaplacic|poratowac|wygenerowac|doladowac|pokryc|podeslac|zalozyc za|wspomoc|dorzucic)',
);

/** The writer is short of something. */
export const IN_NEED = anyOf(
  'i (?:\\w+ ){0,2}need|im short|potrzebuje|potrzebn[aey] mi|brakuje mi|zabraklo mi|prosze o',
);

/** Turns to the reader for something, without saying what. */
export const APPEAL = anyOf(
  'please|pls|kindly|begging|(?:can|could|would|will) (?:you|u)|help me|you would help|only hope|count on you|hate to ask|no one else|nobody else|favou?r|any chance|ashamed|embarrass\\w+',
  'prosze|poprosze|blagam|pomoz(?:esz|cie)?|pomoc|pomogla?bys|dasz rade|masz moze|liczyc na|licze na|wsparci[ea]|ratuj',
  '(?:mozesz|mogla?bys|byla?bys)|zatwierdz\\w*|potwierdz|prosb[aey]|wdzieczn\\w+|(?:u|po)ratowal\\w*by|glupio mi|wstyd mi',
);

/** The hard-luck story, or the promise to repay, that comes with a request. */
export const PRETEXT = anyOf(
  'urgent\\w*|asap|emergency|hospital|surgery|operation|customs|stuck|stranded|blocked|frozen|declined|stolen|robbed',
  'evicted|lost my (?:wallet|card|job)|pay (?:you|it) back|repay|payday|if you (?:really )?loved?|inheritance|lawyer|passport|debts?|parcel|package|visa|refund you|commander|deployed|landlord|medicine|treatment',
  'piln\\w+|natychmiast|na juz|szpital\\w*|operacj\\w+|leczenie|leki|celn\\w+|utkn\\w+|zablokowa\\w+|komorni\\w+',
  'ukradl\\w*|okradl\\w*|zgubil\\w+ (?:portfel|karte)|oddam|zwroce|splac\\w+|do wyplaty|jesli mnie kochasz|spadek|spadku|dlug[iu]|dlugow|misj[ia]|paczk[aei]|awari[ae]|nie mam za co|odesle|do pierwszego',
);

/** What a request is for when it never says "money". */
export const EXPENSE = anyOf(
  '(?:help|pay|cover) (?:me )?(?:with |for )?(?:my|the) (?:rent|bills?|flight|visa|debts?|treatment)',
  '(?:pomoz(?:esz)?|pomoc|doloz(?:ysz)?|dorzuc(?:isz)?) (?:mi |sie )?(?:z|do|na) (?:czynsz|rachunk|rat|dlug|leczeni)\\w*',
);

/** Asks for money by themselves, whatever else the message says. */
export const MONEY_REQUEST = anyOf(
  'western union|moneygram|(?:help|support) me financially|financial (?:help|assistance|support) from you',
  'your (?:credit |debit )?(?:card|bank|account) (?:details|number|login)|cvv',
  '(?:dane|numer) (?:twojej |swojej )?karty|login do banku|zrob(?:isz)? (?:mi )?przelew',
  '(?:pomoz(?:esz)?|pomoc|wesprzec|wesprzesz) (?:mi |mnie )?finansowo|wez(?:miesz)? (?:dla mnie|na siebie) (?:\\w+ )?(?:kredyt|pozyczke|chwilowke)|przelew na (?:to|moje) konto',
);

export const INVESTMENT_PITCH = anyOf(
  '(?:teach|show|guide|help) you|you (?:can|could|should|will) (?:\\w+ )?(?:invest|earn|make|double|try|start)',
  'guaranteed|double your|invest with me|deposit|my wallet|wallet address|sign up|join me|withdraw|want to (?:learn|try|join)|returns|my link|my mentor|no risk|risk.free|passive income|same for you',
  '(?:naucze|pokaze|pomoge|poprowadze|wprowadze) cie?|cie? (?:naucze|pokaze|wprowadze)|na start|(?:zero|bez) ryzyka|chcesz (?:dorobic|zarobic|sprobowac)|ci wytlumacze|(?:moge|chce) ci[e]? (?:nauczyc|pokazac|pomoc)',
  'zainwestuj\\w*|zarobisz|podwoisz|gwarantowan\\w+|pewny zysk|zaloz konto|zarejestruj|moj portfel',
  '(?:mozesz|powinn?[ai]\\w+) (?:\\w+ )?(?:zarobic|zarabiac|zainwestowac|sprobowac)',
);

export const MOVE_THERE = anyOf(
  '(?:add|text|message|write|contact|find|dm|reach|hit|follow) (?:to )?me|(?:lets|we|better to) (?:\\w+ )?(?:move|switch|talk|chat|continue|go)',
  '(?:do you|do u|you) (?:have|on|got)|are you on|^got|shall we|drop|instead|(?:easier|better|prefer)|(?:your|my) (?:whats ?app|telegram|number|snap\\w*|kik)|download|install',
  'napisz\\w*|pisz|dodaj|odezwij|znajdz|przejdz\\w*|przenies\\w*|popiszmy|piszmy|pogadajmy|porozmawiajmy',
  'dawaj|chodz|wbij\\w*|wole|lepiej|wygodniej|zostaw|zlap|masz|uzywasz|podaj|daj|moj|pobierz|zainstaluj|zapraszam',
);
export const LEAVING_HERE = anyOf(
  '(?:rarely|hardly|not often|not much|seldom|never) (?:\\w+ ){0,2}here|(?:deleting|leaving|closing) (?:this|my) (?:app|account|profile)',
  '(?:subscription|premium|membership) (?:\\w+ )?(?:ends|expires|ending|expiring)',
  'rzadko (?:\\w+ )?(?:tu|tutaj)|(?:tu|tutaj) (?:\\w+ )?rzadko|(?:usuwam|kasuje) (?:\\w+ )?(?:konto|profil)',
  'konczy mi sie (?:premium|abonament|subskrypcja)',
);

/** Talk about scams, and offers to pay, use the same words as a scam does. */
export const HARMLESS = anyOf(
  'scam\\w*|fraud\\w*|never (?:send|give|lend|share|buy)|(?:dont|do not) (?:send|give|lend|need)|(?:asked|wanted) (?:me|her|him)|would you (?:ever|rather)|would you lend (?:a|your|to)',
  'my treat|on me|(?:ill|i will|let me|i can) (?:pay(?! you back| it back| back)|send you|get the)',
  'oszu\\w+|wyludz\\w+|nigdy nie|nie (?:podawaj|wysylaj|przelewaj|pozyczaj|potrzebuje)|(?:po)?prosil[ao]? (?:mnie|ja|go)',
  'ja (?:stawiam|place|zaplace)|(?:oddam|wysle|przeleje|zwroce) ci (?:\\w+ )?za',
);

/** Points back at a sum that another sentence named. */
export const PAY_FOR_ME = anyOf(
  'you (?:pay|cover|lend|send) (?:it|that|this|them)|(?:zaplac|oplac|pokryj)(?:isz|esz)? (?:to|za mnie)|dorzuc(?:isz)? sie',
);

/** Enough beside BLIK, which nobody asks a stranger about in passing. */
export const READERS_BLIK = anyOf(
  '(?:twoj\\w*|your|tell me the|me a) (?:kod\\w* )?blik\\w*|blik\\w* na (?:\\d+|\\w+ stow\\w*|stow\\w+)',
);
