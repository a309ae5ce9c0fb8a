import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('messages', {
  title: {en: 'Messages', pl: 'Wiadomości'},
  conversation: {en: 'Conversation', pl: 'Rozmowa'},
  noneTitle: {en: 'No messages yet', pl: 'Nie masz jeszcze wiadomości'},
  noneHint: {
    en: 'Find someone who shares your values, and write first.',
    pl: 'Znajdź kogoś, kto ceni to co Ty, i zrób pierwszy krok.',
  },
  openDiscover: {en: 'Open Discover', pl: 'Odkrywaj profile'},

  today: {en: 'Today', pl: 'Dzisiaj'},
  yesterday: {en: 'Yesterday', pl: 'Wczoraj'},
  yourTurn: {en: 'Your turn', pl: 'Twoja kolej'},
  unread: {
    en: {one: '{{count}} unread message', other: '{{count}} unread messages'},
    pl: {
      one: '{{count}} nieprzeczytana wiadomość',
      few: '{{count}} nieprzeczytane wiadomości',
      many: '{{count}} nieprzeczytanych wiadomości',
    },
  },
  arrived: {
    en: {one: '{{name}}: a new message', other: '{{name}}: {{count}} new messages'},
    pl: {
      one: '{{name}}: nowa wiadomość',
      few: '{{name}}: {{count}} nowe wiadomości',
      many: '{{name}}: {{count}} nowych wiadomości',
    },
  },
  you: {en: 'You', pl: 'Ty'},
  byYou: {en: 'You: {{text}}', pl: 'Ty: {{text}}'},
  draft: {en: 'Draft: {{text}}', pl: 'Szkic: {{text}}'},
  dateProposal: {en: 'Date proposal', pl: 'Propozycja randki'},
  typingShort: {en: 'Typing…', pl: 'Pisze…'},
  typing: {en: '{{name}} is typing…', pl: '{{name}} pisze…'},

  sending: {en: 'Sending…', pl: 'Wysyłanie…'},
  sent: {en: 'Sent', pl: 'Wysłano'},
  read: {en: 'Read', pl: 'Przeczytano'},
  failed: {en: 'Not sent', pl: 'Nie wysłano'},
  edit: {en: 'Edit', pl: 'Edytuj'},
  toNewest: {en: 'Go to the newest message', pl: 'Przejdź do najnowszej wiadomości'},
  olderOffline: {
    en: 'Older messages need a connection.',
    pl: 'Starsze wiadomości wczytamy, gdy wróci internet.',
  },

  firstTitle: {en: 'Write the first message', pl: 'Napisz pierwszą wiadomość'},
  firstHint: {
    en: 'A question about something in their profile is a good way to begin.',
    pl: 'Na początek zapytaj o coś, co zaciekawiło Cię w profilu.',
  },
  viewProfile: {en: 'View profile', pl: 'Zobacz profil'},
  more: {en: 'More options', pl: 'Więcej opcji'},

  write: {en: 'Write a message', pl: 'Napisz wiadomość'},
  placeholder: {en: 'Write a message', pl: 'Napisz…'},
  send: {en: 'Send', pl: 'Wyślij'},
  proposeDate: {en: 'Propose date', pl: 'Zaproponuj randkę'},
  notSent: {
    en: 'Not sent. Your text is kept here.',
    pl: 'Nie wysłano. Twój tekst czeka tutaj.',
  },
  limitEnds: {
    en: 'You can start the next on {{when}}.',
    pl: 'Limit odnowi się: {{when}}.',
  },
  cannotReply: {
    en: '{{name}} can read your messages, but cannot reply for now.',
    pl: '{{name}} może czytać Twoje wiadomości, ale na razie nie może odpisać.',
  },
  locked: {
    en: 'Reading is free. Writing needs Premium.',
    pl: 'Czytanie jest bezpłatne. Do pisania potrzebujesz Premium.',
  },
  getPremium: {en: 'Get Premium to write', pl: 'Włącz Premium, aby pisać'},
  deleted: {
    en: 'This account was deleted. The conversation stays here for you.',
    pl: 'To konto zostało usunięte. Rozmowa zostaje do Twojego wglądu.',
  },
  reconnecting: {en: 'Reconnecting to the chat…', pl: 'Ponowne łączenie z czatem…'},
  evicted: {
    en: 'The chat is open on another of your devices.',
    pl: 'Masz otwarty czat na innym urządzeniu.',
  },
  useHere: {en: 'Use it here', pl: 'Używaj tutaj'},

  noThanks: {en: 'No, thank you', pl: 'Nie, dziękuję'},
  sayNoThanks: {en: 'Say “No, thank you”', pl: 'Odpowiedz „Nie, dziękuję”'},
  closeTitle: {en: 'Close this conversation?', pl: 'Zakończyć tę rozmowę?'},
  closeMessage: {
    en: '{{name}} will see “No, thank you”. Neither of you can write until you reopen it.',
    pl: '{{name}} zobaczy „Nie, dziękuję”. Nie da się tu pisać, dopóki nie wznowisz rozmowy.',
  },
  close: {en: 'Close conversation', pl: 'Zakończ rozmowę'},
  reopen: {en: 'Reopen conversation', pl: 'Wznów rozmowę'},
  closedShort: {en: 'Conversation closed', pl: 'Rozmowa zakończona'},
  reopenedShort: {en: 'Conversation reopened', pl: 'Rozmowa wznowiona'},
  youClosed: {en: 'You closed the conversation.', pl: 'Rozmowa zakończona przez Ciebie.'},
  youReopened: {en: 'You reopened the conversation.', pl: 'Rozmowa wznowiona przez Ciebie.'},
  theyClosed: {
    en: '{{name}} closed the conversation.',
    pl: {
      woman: '{{name}} zakończyła rozmowę.',
      man: '{{name}} zakończył rozmowę.',
      other: 'Ta osoba zakończyła rozmowę.',
    },
  },
  theyReopened: {
    en: '{{name}} reopened the conversation.',
    pl: {
      woman: '{{name}} wznowiła rozmowę.',
      man: '{{name}} wznowił rozmowę.',
      other: 'Ta osoba wznowiła rozmowę.',
    },
  },
  closedForYou: {
    en: 'You cannot write here unless they reopen it.',
    pl: 'Napiszesz tu ponownie tylko wtedy, gdy ta osoba wznowi rozmowę.',
  },
});
