import type {Language} from '#contract/common/wording';

const en = {
  locale: 'en-GB',
  title: (name: string) => `${name} is sharing a date with you`,
  when: 'When',
  where: 'Where',
  notStarted: 'The date has not started yet',
  awaited: 'No check-in yet',
  expected: (name: string, due: string) => `${name} is due to check in by ${due}.`,
  safe: (name: string) => `${name} checked in: “I’m safe”`,
  checkedIn: (at: string) => `Last check-in: ${at}.`,
  overdue: 'The check-in is overdue',
  missed: (name: string, due: string) =>
    `${name} was due to check in by ${due}. It may just have slipped their mind, so call or write first. If you fear for their safety, call 112.`,
  about: (until: string) =>
    `This page updates every minute and works until ${until}. We do not contact you or the emergency services.`,
  goneTitle: 'This link does not work',
  gone: 'It may have expired or been switched off. Ask the person who sent it to you.',
};

const pl: typeof en = {
  locale: 'pl-PL',
  title: name => `${name} daje Ci znać o swojej randce`,
  when: 'Kiedy',
  where: 'Gdzie',
  notStarted: 'Randka jeszcze się nie zaczęła',
  awaited: 'Jeszcze nie ma potwierdzenia',
  expected: (name, due) => `${name} ma dać znać. Termin: ${due}.`,
  safe: name => `${name} daje znać: „Wszystko w porządku”`,
  checkedIn: at => `Ostatnie potwierdzenie: ${at}.`,
  overdue: 'Brak potwierdzenia w umówionym czasie',
  missed: (name, due) =>
    `${name} wciąż nie daje znać, a termin minął: ${due}. To może być zwykłe przeoczenie, więc najpierw zadzwoń lub napisz. Jeśli obawiasz się o bezpieczeństwo tej osoby, zadzwoń pod 112.`,
  about: until =>
    `Strona odświeża się co minutę. Link wygasa: ${until}. Nie kontaktujemy się z Tobą ani ze służbami ratunkowymi.`,
  goneTitle: 'Ten link nie działa',
  gone: 'Mógł wygasnąć albo zostać wyłączony. Zapytaj osobę, od której go masz.',
};

export const PAGE_TEXTS: Record<Language, typeof en> = {en, pl};
