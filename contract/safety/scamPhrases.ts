import {anyOf} from './plainWords.ts';

// Every pattern here reads the output of `plainWords`: lower case, no diacritics or apostrophes.

export const BLIK = anyOf('blik(?:a|iem|u|owy)?');
export const BANK_CODE = anyOf(
  '(?:szescio|6.?) ?cyfrowy kod|kod z (?:aplikacji bank\\w+|banku|sms\\w*)',
  '(?:6|six).digit code|code from your bank\\w*',
);
export const CODE = anyOf('kod\\w{0,3}|code|cyfr\\w*|digits');

export const GIFT_CARD = anyOf(
  'gift ?(?:cards?|vouchers?)|(?:steam|itunes|apple|google play|amazon|razer|prepaid) (?:cards?|vouchers?|codes?)',
  'kar\\w+ (?:podarunkow|upominkow|przedplacon)\\w+|bon\\w* podarunkow\\w+|paysafe\\w*|psc|doladowani[ea]',
  '(?:kart|kod)\\w* (?:do )?(?:steam|itunes|apple|google play|amazon)\\w*',
);

export const CRYPTO = anyOf(
  'crypto(?:currenc\\w+)?|krypto(?:walut\\w*)?|bitcoin\\w*|btc|usdt|tether|eth|ethereum|binance|forex\\w*',
  '(?:trading|investment) (?:platform|app|account)|platform\\w+ (?:inwestycyjn|tradingow)\\w+',
);

export const MONEY = anyOf(
  'money|cash|funds|loan|fees?|dollars?|euros?|pounds|bucks|usd|eur|pln|zl|zlotych|zlote',
  'pieniadz\\w*|pieniedz\\w*|pieniazk\\w*|kas[aey]|hajs\\w*|gotowk\\w+|pozyczk\\w+|oplat[aey]|clo',
  'stow[eya]|stowk\\w+|tysi[ae]\\w+|dolar\\w+|\\d+ ?(?:zl|pln|usd|eur|k)|(?:mi|me) \\d{2,}(?! ?(?:min|sec|sek|hour|godz|day|dni|photo|zdj))',
);
export const CURRENCY_SIGN = /[$€£] ?\d|\d ?[$€£]/;

/** The reader is told or asked to hand something over. */
export const HAND_OVER = anyOf(
  '(?:send|lend|loan|wire|transfer|give|buy|get|text|spot) (?:it to |them to )?me',
  '(?:can|could|would|will) (?:you|u) (?:\\w+ ){0,3}(?:send|lend|loan|wire|transfer|pay|cover|buy|spare|help|generate|share)',
  '(?:please|pls|kindly|just|you to|need to|must) (?:send|lend|wire|transfer|buy|deposit)|(?:can|could|may) i borrow',
  '^(?:send|wire|transfer|buy|pay)|help me (?:out )?(?:with|pay|cover)|if you (?:send|lend|pay|cover|could)',
  '(?:wy|prze|pode)sl(?:ij|esz|iesz)|przel(?:ej|ejesz)|pozycz(?:ysz)?|poda(?:j|sz)|wplac(?:isz)?|kup(?:isz)?',
  'wygeneruj(?:esz)?|oplac(?:isz)?|zaplac(?:isz)?|doladuj(?:esz)?|dasz mi|daj mi|zrob(?:isz)? (?:mi )?(?:przelew|blik\\w*)',
  '(?:wyslal|przeslal|przelal|pozyczyl|podal|kupil|wplacil|oplacil)a?bys|pomoz(?:esz)? mi|poratuj(?:esz)?|wesprzesz',
  '(?:mozesz|mogla?bys|dasz rade|musisz|prosze|wystarczy) (?:\\w+ ){0,3}(?:wyslac|przeslac|przelac|pozyczyc|podac|kupic|wplacic|oplacic|zaplacic|pomoc|wygenerowac)',
);

/** The writer is short of something. */
export const IN_NEED = anyOf(
  'i (?:\\w+ ){0,2}need|im short|potrzebuje|potrzebn[aey] mi|brakuje mi|zabraklo mi|prosze o',
);
export const URGENT = anyOf(
  'urgent\\w*|asap|right now|today|tonight|emergency|hospital|surgery|customs|stuck|stranded|blocked|frozen',
  'piln\\w+|natychmiast|szybko|na juz|dzis\\w*|szpital\\w*|operacj\\w+|celn\\w+|utkn\\w+|zablokowa\\w+',
);

/** Asks for money by themselves, whatever else the message says. */
export const MONEY_REQUEST = anyOf(
  'western union|moneygram|(?:help|support) me financially|financial (?:help|assistance|support) from you',
  'your (?:credit |debit )?(?:card|bank|account) (?:details|number|login)|cvv',
  '(?:dane|numer) (?:twojej |swojej )?karty|login do banku|zrob(?:isz)? (?:mi )?przelew',
  '(?:pomoz(?:esz)?|pomoc|wesprzec|wesprzesz) (?:mi |mnie )?finansowo|wez(?:miesz)? (?:dla mnie )(?:kredyt|pozyczke)',
);

export const INVESTMENT_PITCH = anyOf(
  '(?:teach|show|guide|help) you|you (?:can|could|should|will) (?:\\w+ )?(?:invest|earn|make|double|try|start)',
  'guaranteed|double your|invest with me|deposit|my wallet|wallet address|sign up|join me',
  '(?:naucze|pokaze|pomoge|poprowadze) ci[e]?|(?:moge|chce) ci[e]? (?:nauczyc|pokazac|pomoc)',
  'zainwestuj\\w*|zarobisz|podwoisz|gwarantowan\\w+|pewny zysk|zaloz konto|zarejestruj|moj portfel',
  '(?:mozesz|powinn?[ai]\\w+) (?:\\w+ )?(?:zarobic|zarabiac|zainwestowac|sprobowac)',
);

export const MOVE_THERE = anyOf(
  '(?:add|text|message|write|contact|find|dm|reach|hit|follow) (?:to )?me|(?:lets|we|better to) (?:\\w+ )?(?:move|switch|talk|chat|continue|go)',
  '(?:do you|do u|you) (?:have|use|on)|are you on|(?:your|my) (?:whats ?app|telegram|number|snap\\w*|kik)|download|install',
  'napisz\\w*|pisz|dodaj|odezwij|znajdz|przejdz\\w*|przenies\\w*|popiszmy|piszmy|pogadajmy|porozmawiajmy',
  'masz|uzywasz|podaj|daj|moj|pobierz|zainstaluj|zapraszam',
);
export const LEAVING_HERE = anyOf(
  '(?:rarely|hardly|not often|not much|seldom|never) (?:\\w+ ){0,2}here|(?:deleting|leaving|closing) (?:this|my) (?:app|account|profile)',
  '(?:subscription|premium|membership) (?:\\w+ )?(?:ends|expires|ending|expiring)',
  'rzadko (?:\\w+ )?(?:tu|tutaj)|(?:tu|tutaj) (?:\\w+ )?rzadko|(?:usuwam|kasuje) (?:\\w+ )?(?:konto|profil)',
  'konczy mi sie (?:premium|abonament|subskrypcja)',
);

/** Talk about scams, and offers to pay, use the same words as a scam does. */
export const HARMLESS = anyOf(
  'scam\\w*|fraud\\w*|never (?:send|give|lend|share|buy)|(?:dont|do not) (?:send|give|lend|need)|asked (?:me|her|him)',
  'my treat|on me|(?:ill|i will|let me|i can) (?:pay(?! you back| it back| back)|send you|get the)',
  'oszu\\w+|wyludz\\w+|nigdy nie|nie (?:podawaj|wysylaj|przelewaj|pozyczaj|potrzebuje)|(?:po)?prosil[ao]? (?:mnie|ja|go)',
  'ja (?:stawiam|place|zaplace)|(?:oddam|wysle|przeleje|zwroce) ci (?:\\w+ )?za',
);
