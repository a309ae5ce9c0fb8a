import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('premium', {
  title: {en: 'Premium & coins', pl: 'Premium i monety'},
  daysLeft: {
    en: {one: '{{count}} day of Premium left', other: '{{count}} days of Premium left'},
    pl: {
      one: 'Został {{count}} dzień Premium',
      few: 'Zostały {{count}} dni Premium',
      many: 'Zostało {{count}} dni Premium',
    },
  },
  trialEnds: {
    en: 'Your free trial ends on {{date}}. You will not be charged.',
    pl: 'Okres próbny kończy się {{date}}. Nie pobierzemy żadnej opłaty.',
  },
  trialProgress: {en: 'Trial time left', pl: 'Pozostały czas okresu próbnego'},
  seePlans: {en: 'See plans', pl: 'Zobacz plany'},
  free: {en: 'Get talking with Premium', pl: 'Rozmawiaj dzięki Premium'},
  trialOver: {
    en: 'Your free trial has ended. Sending messages and proposing dates need Premium.',
    pl: 'Okres próbny dobiegł końca. Do wysyłania wiadomości i proponowania randek potrzebujesz Premium.',
  },
  trialAhead: {
    en: 'Your first 30 days are free. They start when you finish your profile.',
    pl: 'Pierwsze 30 dni masz za darmo. Zaczną się, gdy dokończysz profil.',
  },
  active: {en: 'Premium is active', pl: 'Premium jest aktywne'},
  renews: {
    en: 'Your plan ({{plan}}) renews on {{date}}.',
    pl: 'Twój plan na {{plan}} odnowi się {{date}}.',
  },
  changes: {
    en: 'Your plan changes to {{plan}} on {{date}}.',
    pl: 'Od {{date}} będzie obowiązywać plan na {{plan}}.',
  },
  cancelled: {
    en: 'It will not renew. You keep Premium until {{date}}.',
    pl: 'Subskrypcja się nie odnowi. Premium masz do {{date}}.',
  },
  paymentFailed: {en: 'Your payment did not go through', pl: 'Płatność się nie powiodła'},
  grace: {
    en: 'Update your payment method in {{store}} by {{date}} to keep Premium.',
    pl: 'Aby zachować Premium, zaktualizuj metodę płatności w {{store}} do {{date}}.',
  },
  on_hold: {
    en: 'Your subscription is on hold until you update your payment method in {{store}}.',
    pl: 'Subskrypcja jest zawieszona, dopóki nie zaktualizujesz metody płatności w {{store}}.',
  },
  pausedTitle: {en: 'Your subscription is paused', pl: 'Subskrypcja jest wstrzymana'},
  paused: {
    en: 'Premium is off until it resumes. You can resume it now in {{store}}.',
    pl: 'Do jej wznowienia Premium nie działa. Możesz ją wznowić w {{store}}.',
  },
  details: {en: 'See details', pl: 'Zobacz szczegóły'},
  write: {en: 'Start conversations and reply', pl: 'Zaczynaj rozmowy i odpisuj'},
  propose: {en: 'Propose dates and suggest other times', pl: 'Proponuj randki i zmiany terminu'},
  alwaysFree: {
    en: 'Browsing, searching, reading messages and accepting dates are always free.',
    pl: 'Przeglądanie, wyszukiwanie, czytanie wiadomości i przyjmowanie propozycji randek są zawsze bezpłatne.',
  },
  plans: {en: 'Plans', pl: 'Plany'},
  months: {
    en: {one: '{{count}} month', other: '{{count}} months'},
    pl: {one: '{{count}} miesiąc', few: '{{count}} miesiące', many: '{{count}} miesięcy'},
  },
  perMonth: {en: '{{price}} a month', pl: '{{price}} miesięcznie'},
  yourPlan: {en: 'Your plan', pl: 'Twój plan'},
  subscribe: {en: 'Subscribe for {{price}}', pl: 'Subskrybuj za {{price}}'},
  change: {en: 'Change plan', pl: 'Zmień plan'},
  billingStartsNow: {
    en: 'Billing starts now, not when your trial ends. Premium lasts until the trial or the paid period ends, whichever is later.',
    pl: 'Opłata zostanie pobrana od razu, a nie po okresie próbnym. Premium potrwa do końca okresu próbnego albo opłaconego, zależnie od tego, który skończy się później.',
  },
  renewalTerms: {
    en: 'Renews automatically at {{price}} for {{plan}} until you cancel in {{store}}, at least 24 hours before the period ends. You keep Premium for the time that you paid for.',
    pl: 'Subskrypcja odnawia się automatycznie w cenie {{price}} za {{plan}}, dopóki nie anulujesz jej w {{store}}, najpóźniej 24 godziny przed końcem okresu. Premium zachowujesz do końca opłaconego czasu.',
  },
});
