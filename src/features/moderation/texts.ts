import type {QueueItem} from '#contract/moderation/views';
import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('moderation', {
  title: {en: 'Moderation', pl: 'Moderacja'},
  queue: {en: 'Queue', pl: 'Kolejka'},
  members: {en: 'Members', pl: 'Użytkownicy'},
  log: {en: 'Audit log', pl: 'Dziennik'},
  settings: {en: 'Settings', pl: 'Ustawienia'},
  noName: {en: 'No name', pl: 'Bez imienia'},

  all: {en: 'All', pl: 'Wszystkie'},
  show: {en: 'Show', pl: 'Pokaż'},
  profile: {en: 'Profiles', pl: 'Profile'},
  verification: {en: 'Selfies', pl: 'Selfie'},
  report: {en: 'Reports', pl: 'Zgłoszenia'},
  public_report: {en: 'From outside', pl: 'Z zewnątrz'},
  appeal: {en: 'Appeals', pl: 'Odwołania'},
  signal: {en: 'Signals', pl: 'Sygnały'},
  profileItem: {en: 'New profile', pl: 'Nowy profil'},
  editItem: {en: 'Profile change', pl: 'Zmiana w profilu'},
  verificationItem: {en: 'Selfie to compare', pl: 'Weryfikacja'},
  reportItem: {
    en: {one: '{{count}} report', other: '{{count}} reports'},
    pl: {one: '{{count}} zgłoszenie', few: '{{count}} zgłoszenia', many: '{{count}} zgłoszeń'},
  },
  public_reportItem: {en: 'Report from outside', pl: 'Zgłoszenie z zewnątrz'},
  appealItem: {en: 'Appeal', pl: 'Odwołanie'},
  signalItem: {en: 'Automatic signal', pl: 'Sygnał automatyczny'},
  urgent: {en: 'Urgent', pl: 'Pilne'},
  claimed: {en: 'With another moderator', pl: 'U innego moderatora'},
  summary: {
    en: '{{total}} waiting · oldest {{age}}',
    pl: 'W kolejce: {{total}} · najstarsza sprawa: {{age}}',
  },
  minutes: {en: '{{count}} min', pl: '{{count}} min'},
  hours: {en: '{{count}} h', pl: '{{count}} godz.'},
  days: {
    en: {one: '{{count}} day', other: '{{count}} days'},
    pl: {one: '{{count}} dzień', few: '{{count}} dni', many: '{{count}} dni'},
  },
  emptyTitle: {en: 'Nothing is waiting', pl: 'Nic nie czeka'},
  emptyMessage: {
    en: 'New items appear here by themselves.',
    pl: 'Nowe sprawy pojawią się tutaj same.',
  },
  idleTitle: {en: 'Choose an item', pl: 'Wybierz sprawę'},
  idleMessage: {
    en: 'Opening one keeps it yours for ten minutes. After each decision the next one opens.',
    pl: 'Otwarta sprawa jest Twoja przez dziesięć minut. Po każdej decyzji otwiera się następna.',
  },
  start: {en: 'Start with the first', pl: 'Zacznij od pierwszej'},
  notSaved: {en: 'Decision not saved: {{name}}', pl: 'Nie zapisano decyzji: {{name}}'},
  reopen: {en: 'Open again', pl: 'Otwórz ponownie'},
  understood: {en: 'Understood', pl: 'Rozumiem'},

  approve: {en: 'Approve', pl: 'Zatwierdź'},
  approveWithout: {
    en: {one: 'Approve without {{count}} photo', other: 'Approve without {{count}} photos'},
    pl: {
      one: 'Zatwierdź bez {{count}} zdjęcia',
      few: 'Zatwierdź bez {{count}} zdjęć',
      many: 'Zatwierdź bez {{count}} zdjęć',
    },
  },
  reject: {en: 'Reject', pl: 'Odrzuć'},
  accept: {en: 'Accept appeal', pl: 'Uwzględnij odwołanie'},
  refuse: {en: 'Refuse appeal', pl: 'Odrzuć odwołanie'},
  dismiss: {en: 'No breach', pl: 'Brak naruszenia'},
  suspend: {en: 'Suspend', pl: 'Zawieś'},
  take_down: {en: 'Take down', pl: 'Ukryj profil'},
  rejectPhoto: {en: 'Reject photo', pl: 'Odrzuć zdjęcie'},
  skip: {en: 'Skip', pl: 'Pomiń'},
  rejectHint: {
    en: 'The member is told the reason and can try again.',
    pl: 'Ta osoba pozna powód i będzie mogła spróbować ponownie.',
  },
  refuseHint: {
    en: 'The decision stands, and the member gets your answer.',
    pl: 'Decyzja pozostaje w mocy, a ta osoba otrzyma Twoją odpowiedź.',
  },
  suspendHint: {
    en: 'The member is signed out everywhere at once, told the reason, and can appeal.',
    pl: 'Ta osoba zostanie od razu wszędzie wylogowana, pozna powód i będzie mogła się odwołać.',
  },
  take_downHint: {
    en: 'The profile is hidden until a corrected version is approved.',
    pl: 'Profil będzie ukryty do czasu zatwierdzenia poprawionej wersji.',
  },
  rejectPhotoHint: {
    en: 'It takes effect with your decision on the profile.',
    pl: 'Zacznie obowiązywać razem z decyzją o profilu.',
  },
  reason: {en: 'Reason', pl: 'Powód'},
  note: {en: 'Words for the member', pl: 'Wyjaśnienie dla tej osoby'},
  noteHint: {
    en: 'Shown as you write it. Never say who reported.',
    pl: 'Wyślemy je bez zmian. Nie zdradzaj, kto wysłał zgłoszenie.',
  },

  shortcuts: {en: 'Keyboard shortcuts', pl: 'Skróty klawiszowe'},
  shortcutsOn: {en: 'Use keyboard shortcuts', pl: 'Używaj skrótów klawiszowych'},
  nextItem: {en: 'Next item', pl: 'Następna sprawa'},
  previousItem: {en: 'Previous item', pl: 'Poprzednia sprawa'},
  digits: {
    en: 'Reject that photo, or choose that reason',
    pl: 'Odrzuć dane zdjęcie lub wybierz dany powód',
  },
  confirmKey: {en: 'Confirm a decision with a reason', pl: 'Potwierdź decyzję z powodem'},
});

export function useItemTitle(): (item: QueueItem) => string {
  const t = useTexts();
  return ({kind, isEdit, reportReasons}) =>
    t(isEdit ? 'editItem' : `${kind}Item`, {count: reportReasons.length});
}
