import {SCORE_WEIGHTS as POINTS} from '#contract/members/score';
import type {Document} from './document.ts';

export const ranking: Document = () => [
  {
    heading: {en: 'The score', pl: 'Wynik'},
    paragraphs: [
      {
        en: `The score says how much two profiles share; it predicts nothing. Out of 100 points, ${POINTS.values} are for shared values and ${POINTS.interests} for shared interests, each as a part of all those that either of you chose. The same goal gives ${POINTS.goal}. The last ${POINTS.views} are for agreeing on religion, children and smoking, among the questions that you both answered.`,
        pl: `Wynik mówi, ile łączy dwa profile; niczego nie przewiduje. Ze 100 punktów ${POINTS.values} przypada na wspólne wartości, a ${POINTS.interests} na wspólne zainteresowania, liczone jako część wszystkich wybranych przez obie osoby. Ten sam cel daje ${POINTS.goal} punktów. Ostatnie ${POINTS.views} to zgodność w sprawie religii, dzieci i palenia, wśród pytań, na które odpowiedziały obie osoby.`,
      },
    ],
  },
  {
    heading: {en: 'The order', pl: 'Kolejność'},
    paragraphs: [
      {
        en: 'Discover shows everyone within your distance whose gender, age and deal-breakers fit yours in both directions, highest score first. Equal scores come in a fixed order that does not favour old accounts. You can switch to the newest members instead.',
        pl: 'W zakładce Odkrywaj widzisz wszystkie osoby w wybranej odległości, których płeć, wiek i warunki pasują do Twoich w obie strony, od najwyższego wyniku. Równe wyniki mają stałą kolejność, która nie faworyzuje starszych kont. Możesz też przełączyć się na najnowsze profile.',
      },
      {
        en: 'The only thing that money changes is a boost: for an hour it puts a profile at the top for members nearby, always with a label. Premium, popularity and what you write in messages have no effect.',
        pl: 'Pieniądze zmieniają tylko jedno: promowany profil przez godzinę jest na górze listy u osób z okolicy, zawsze z oznaczeniem. Premium, popularność ani treść wiadomości nie mają żadnego wpływu.',
      },
      {
        en: 'Today’s introductions are chosen by score, nearness and recent activity. They are always mutual, and nobody is shown to more than a few people a day.',
        pl: 'Osoby w sekcji „Dziś przedstawiamy” dobieramy według wyniku, odległości i niedawnej aktywności. Zawsze przedstawiamy je sobie nawzajem i nikogo nie pokazujemy więcej niż kilku osobom dziennie.',
      },
    ],
  },
];
