import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('blocks', {
  more: {en: 'Report or block', pl: 'Zgłoś lub zablokuj'},
  title: {en: 'Blocked users', pl: 'Zablokowane osoby'},
  thisMember: {en: 'This member', pl: 'Ta osoba'},
  report: {en: 'Report', pl: 'Zgłoś'},
  block: {en: 'Block', pl: 'Zablokuj'},
  blockTitle: {en: 'Block this member?', pl: 'Zablokować tę osobę?'},
  blockMessage: {
    en: 'You will no longer see or reach each other. Your dates, friendship and favourites with them end for good. We will not tell them that you blocked them.',
    pl: 'Nie zobaczycie nawzajem swoich profili i nie napiszecie do siebie. Ta osoba zniknie z Twoich znajomych i ulubionych, a Wasze randki zostaną odwołane. Nie powiemy jej o blokadzie.',
  },
  blocked: {
    en: 'Blocked. You can undo this in Settings.',
    pl: 'Zablokowano. Możesz to cofnąć w Ustawieniach.',
  },
  unblock: {en: 'Unblock', pl: 'Odblokuj'},
  unblockNamed: {en: 'Unblock {{name}}', pl: 'Odblokuj: {{name}}'},
  unblockTitle: {en: 'Unblock this member?', pl: 'Odblokować tę osobę?'},
  unblockMessage: {
    en: 'They will be able to find you and write to you again. Cancelled dates and friendship do not come back.',
    pl: 'Ta osoba znów będzie mogła Cię znaleźć i do Ciebie napisać. Odwołane randki i znajomość nie wrócą.',
  },
  unblocked: {en: 'Unblocked.', pl: 'Odblokowano.'},
  since: {en: 'Blocked on {{date}}', pl: 'Blokada od {{date}}'},
  emptyTitle: {en: 'You have not blocked anyone', pl: 'Nikogo nie blokujesz'},
  emptyMessage: {
    en: 'If someone makes you uncomfortable, block them from the menu of their profile or your conversation.',
    pl: 'Jeśli czyjeś zachowanie Cię niepokoi, zablokuj tę osobę w menu jej profilu albo Waszej rozmowy.',
  },
});
