import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('introductions', {
  title: {en: 'Today’s introductions', pl: 'Dziś przedstawiamy'},
  answered: {en: 'You said yes', pl: 'Chcesz poznać'},
  mutual: {en: 'Mutual', pl: 'Z wzajemnością'},
  sheetTitle: {en: 'An introduction', pl: 'Poznajcie się'},
  howItWorks: {
    en: '{{name}} is being introduced to you too. Your answer stays private unless you are both interested.',
    pl: '{{name}} też widzi dziś Twój profil. Twoją odpowiedź pozna tylko wtedy, gdy zainteresowanie będzie wzajemne.',
  },
  waiting: {
    en: 'You said that you are interested. If it is mutual, we will tell you both.',
    pl: 'Twoja odpowiedź jest zapisana. Jeśli zainteresowanie będzie wzajemne, damy Wam znać.',
  },
  bothInterested: {en: 'You are both interested', pl: 'Chcecie się poznać'},
  bothInterestedHint: {
    en: '{{name}} knows it too. A first message is all that is missing.',
    pl: '{{name}} też już o tym wie. Brakuje tylko pierwszej wiadomości.',
  },
  viewProfile: {en: 'See the full profile', pl: 'Zobacz cały profil'},
  interested: {en: 'I’m interested', pl: 'Chcę poznać'},
  notForMe: {en: 'Not for me', pl: 'Nie dla mnie'},
  write: {en: 'Write a message', pl: 'Napisz wiadomość'},
  passed: {
    en: 'We will not introduce you again. {{name}} is not told.',
    pl: 'Nie przedstawimy Was ponownie. {{name}} się o tym nie dowie.',
  },
});
