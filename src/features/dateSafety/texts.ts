import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('dateSafety', {
  trusted: {en: 'Tell someone you trust', pl: 'Powiedz zaufanej osobie'},
  trustedHint: {
    en: 'They get a link that shows only your first name, the place, the time and whether you have checked in. The person you are meeting is not told.',
    pl: 'Dostanie link, pod którym widać tylko Twoje imię, miejsce, godzinę i to, czy wszystko u Ciebie w porządku. Osoba, z którą się spotykasz, o tym się nie dowie.',
  },
  shared: {en: 'Your trusted person', pl: 'Zaufana osoba'},
  share: {en: 'Share this date', pl: 'Udostępnij randkę'},
  shareAgain: {en: 'Send the link', pl: 'Wyślij link'},
  shareMessage: {
    en: 'I am going on a date. This page shows where, when, and whether I have checked in.',
    pl: 'Idę na randkę. Tu zobaczysz, gdzie i kiedy jestem oraz czy wszystko u mnie w porządku.',
  },
  copied: {
    en: 'Link copied. Paste it to someone you trust.',
    pl: 'Link skopiowany. Wyślij go zaufanej osobie.',
  },
  unavailable: {en: 'Copy the link from this page.', pl: 'Skopiuj link z tej strony.'},
  worksUntil: {en: 'The link works until {{when}}.', pl: 'Link wygasa: {{when}}.'},
  stillOn: {
    en: 'This date is cancelled, but your link still works and will wait for your check-in. If you are not going, stop sharing.',
    pl: 'Randka jest odwołana, ale Twój link nadal działa i zaufana osoba będzie czekać na potwierdzenie. Jeśli nie idziesz, wyłącz go.',
  },
  stop: {en: 'Stop sharing', pl: 'Wyłącz link'},
  stopTitle: {en: 'Stop sharing this date?', pl: 'Wyłączyć ten link?'},
  stopMessage: {
    en: 'The link will stop working. Tell your trusted person, so that they do not worry.',
    pl: 'Link przestanie działać. Uprzedź zaufaną osobę, żeby się nie martwiła.',
  },

  not_started: {
    en: 'Once the date starts, check in here by {{due}}. Otherwise their page will say that you are overdue.',
    pl: 'Gdy randka się zacznie, daj tu znać do {{due}}. Inaczej zaufana osoba zobaczy ostrzeżenie.',
  },
  awaited: {
    en: 'Your trusted person expects a check-in by {{due}}.',
    pl: 'Zaufana osoba czeka na potwierdzenie do {{due}}.',
  },
  overdue: {
    en: 'Your check-in is overdue, and your trusted person can see that.',
    pl: 'Minął czas na potwierdzenie. Zaufana osoba widzi ostrzeżenie.',
  },
  safe: {en: 'You checked in at {{at}}.', pl: 'Potwierdzenie wysłane o {{at}}.'},
  offline: {
    en: 'Checking in needs the internet. Until it is back, call or text your trusted person.',
    pl: 'Bez internetu nie wyślesz potwierdzenia. Zadzwoń do zaufanej osoby albo wyślij jej SMS.',
  },
  imSafe: {en: 'I’m safe', pl: 'Wszystko w porządku'},
  again: {en: 'Check in again', pl: 'Daj znać ponownie'},

  advice: {en: 'Meeting safely', pl: 'Bezpieczne spotkanie'},
  advicePublic: {
    en: 'Meet and stay somewhere public, with other people around.',
    pl: 'Spotkajcie się i zostańcie w miejscu publicznym, wśród ludzi.',
  },
  adviceTravel: {
    en: 'Make your own way there and back, with your phone charged.',
    pl: 'Dojedź i wróć na własną rękę, z naładowanym telefonem.',
  },
  adviceDrink: {
    en: 'Keep your drink and your things in sight.',
    pl: 'Nie spuszczaj z oka napoju ani swoich rzeczy.',
  },
  adviceLeave: {
    en: 'Leave whenever you want. If you are in danger, call 112.',
    pl: 'Możesz wyjść w każdej chwili. W razie zagrożenia dzwoń pod 112.',
  },

  howWasIt: {en: 'How did it go?', pl: 'Jak było?'},
  private: {
    en: 'Your answers are private and final. Only if you both say yes will you both be told.',
    pl: 'Odpowiedzi są prywatne i nie można ich zmienić. Damy Wam znać tylko wtedy, gdy padną dwa „tak”.',
  },
  met: {en: 'Did you meet?', pl: 'Czy doszło do spotkania?'},
  wouldAgain: {en: 'Would you meet again?', pl: 'Chcesz spotkać się ponownie?'},
  yes: {en: 'Yes', pl: 'Tak'},
  no: {en: 'No', pl: 'Nie'},
  save: {en: 'Save my answer', pl: 'Zapisz odpowiedź'},
  savedYes: {
    en: 'You would meet again. If they say so too, you will both be told.',
    pl: 'Chcesz spotkać się ponownie. Jeśli druga osoba też, damy Wam znać.',
  },
  savedNo: {
    en: 'Thank you. Your answer stays private.',
    pl: 'Dziękujemy. Twoja odpowiedź pozostanie prywatna.',
  },
  mutual: {en: 'You both said yes.', pl: 'Padły dwa „tak”.'},
  proposeNext: {en: 'Propose the next date', pl: 'Zaproponuj kolejną randkę'},
  report: {en: 'Report a problem', pl: 'Zgłoś problem'},
});
