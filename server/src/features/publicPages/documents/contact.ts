import type {Document} from './document.ts';

export const contact: Document = operator => [
  {
    heading: {en: 'Write to us', pl: 'Napisz do nas'},
    paragraphs: [
      {en: `Operator: ${operator.identity}`, pl: `Usługodawca: ${operator.identity}`},
      {
        en: `E-mail, for members and authorities alike, in Polish or English: ${operator.contact}`,
        pl: `E-mail dla użytkowników i organów, po polsku lub po angielsku: ${operator.contact}`,
      },
      {
        en: `Child safety: ${operator.childSafetyContact}`,
        pl: `Bezpieczeństwo dzieci: ${operator.childSafetyContact}`,
      },
    ],
  },
];
