import type {Value} from '#contract/catalogue/ids';
import type {Wording} from '#contract/common/wording';

// Each follows a sentence that names the value. The Polish suits writers and readers of any gender.
// prettier-ignore
export const VALUE_QUESTIONS: Record<Value, Wording> = {
  love: {en: 'What small thing makes you feel loved?', pl: 'Jaki drobny gest sprawia, że czujesz czyjąś miłość?'},
  family: {en: 'Which family habit would you like to carry on?', pl: 'Który rodzinny zwyczaj chcesz przenieść do własnego domu?'},
  honesty: {en: 'Do you like the truth straight, or gently wrapped?', pl: 'Wolisz prawdę prosto z mostu czy podaną delikatnie?'},
  fidelity: {en: 'Whose long relationship do you admire, and why?', pl: 'Czyj wieloletni związek podziwiasz i za co?'},
  friendship: {en: 'How did you meet your oldest friend?', pl: 'Jak zaczęła się Twoja najdłuższa przyjaźń?'},
  faith: {en: 'What does it look like in your ordinary week?', pl: 'Jak wygląda w Twoim zwykłym tygodniu?'},
  kindness: {en: 'What is the kindest thing a stranger has done for you?', pl: 'Co najmilszego spotkało Cię od kogoś obcego?'},
  respect: {en: 'How can you tell that someone really listens?', pl: 'Po czym poznajesz, że ktoś naprawdę Cię słucha?'},
  humour: {en: 'What last made you laugh out loud?', pl: 'Co ostatnio rozbawiło Cię do łez?'},
  growth: {en: 'What are you learning at the moment?', pl: 'Czego się teraz uczysz?'},
  stability: {en: 'What makes you feel settled?', pl: 'Co daje Ci poczucie spokoju?'},
  responsibility: {en: 'What can people always count on you for?', pl: 'W czym zawsze można na Ciebie liczyć?'},
  tradition: {en: 'Which holiday could you not do without?', pl: 'Bez którego święta nie wyobrażasz sobie roku?'},
  independence: {en: 'How do you spend a day that is all your own?', pl: 'Jak spędzasz dzień, który masz tylko dla siebie?'},
  generosity: {en: 'What present did you most enjoy giving?', pl: 'Wręczenie którego prezentu dało Ci najwięcej radości?'},
  patience: {en: 'What in your life was worth the wait?', pl: 'Na co w Twoim życiu warto było czekać?'},
  curiosity: {en: 'What has fascinated you lately?', pl: 'Co Cię ostatnio zafascynowało?'},
  health: {en: 'Which habit does you the most good?', pl: 'Który nawyk najbardziej Ci służy?'},
  ambition: {en: 'What are you working towards this year?', pl: 'Na czym najbardziej zależy Ci w tym roku?'},
  simplicity: {en: 'What do you happily live without?', pl: 'Bez czego żyje Ci się lepiej?'},
};
