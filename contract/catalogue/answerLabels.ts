import type {AnswerField, Answers} from './ids.ts';
import type {Label} from './labels.ts';

export const ANSWER_FIELD_LABELS: Record<AnswerField, Label> = {
  religion: {en: 'Religion', pl: 'Religia'},
  childrenWanted: {en: 'Children in the future', pl: 'Dzieci w przyszłości'},
  smoking: {en: 'Smoking', pl: 'Palenie'},
  maritalStatus: {en: 'Marital status', pl: 'Stan cywilny'},
  hasChildren: {en: 'Children now', pl: 'Dzieci obecnie'},
  marriageTiming: {en: 'Hoping to marry', pl: 'Plany na ślub'},
  relocation: {en: 'Willing to move', pl: 'Przeprowadzka'},
  faithPractice: {en: 'Faith in daily life', pl: 'Wiara na co dzień'},
};

export const ANSWER_LABELS: {[Field in AnswerField]: Record<NonNullable<Answers[Field]>, Label>} = {
  religion: {
    catholic: {en: 'Catholic', pl: 'Katolicyzm'},
    orthodox: {en: 'Orthodox', pl: 'Prawosławie'},
    protestant: {en: 'Protestant', pl: 'Protestantyzm'},
    other_christian: {en: 'Other Christian', pl: 'Inne wyznanie chrześcijańskie'},
    jewish: {en: 'Jewish', pl: 'Judaizm'},
    muslim: {en: 'Muslim', pl: 'Islam'},
    buddhist: {en: 'Buddhist', pl: 'Buddyzm'},
    hindu: {en: 'Hindu', pl: 'Hinduizm'},
    spiritual: {en: 'Spiritual', pl: 'Duchowość bez religii'},
    agnostic: {en: 'Agnostic', pl: 'Agnostycyzm'},
    atheist: {en: 'Atheist', pl: 'Ateizm'},
    other: {en: 'Another religion', pl: 'Inna religia'},
  },
  childrenWanted: {
    yes: {en: 'Want children', pl: 'Chcę mieć dzieci'},
    no: {en: 'Do not want children', pl: 'Nie planuję dzieci'},
    maybe: {en: 'Not sure yet', pl: 'Jeszcze nie wiem'},
  },
  smoking: {
    never: {en: 'Never', pl: 'Nie palę'},
    sometimes: {en: 'Sometimes', pl: 'Czasami'},
    regularly: {en: 'Regularly', pl: 'Regularnie'},
  },
  maritalStatus: {
    never_married: {
      en: 'Never married',
      pl: 'Nigdy w małżeństwie',
      plFor: {woman: 'Panna', man: 'Kawaler'},
    },
    divorced: {en: 'Divorced', pl: 'Po rozwodzie'},
    separated: {en: 'Separated', pl: 'W separacji'},
    annulled: {en: 'Marriage annulled', pl: 'Małżeństwo unieważnione'},
    widowed: {en: 'Widowed', pl: 'Po śmierci małżonka', plFor: {woman: 'Wdowa', man: 'Wdowiec'}},
  },
  hasChildren: {
    no: {en: 'No children', pl: 'Nie mam dzieci'},
    at_home: {en: 'Children living with me', pl: 'Dzieci mieszkają ze mną'},
    elsewhere: {en: 'Children living elsewhere', pl: 'Dzieci mieszkają osobno'},
  },
  marriageTiming: {
    within_two_years: {en: 'Within two years', pl: 'W ciągu dwóch lat'},
    within_five_years: {en: 'Within five years', pl: 'W ciągu pięciu lat'},
    no_hurry: {en: 'One day, no hurry', pl: 'Kiedyś, bez pośpiechu'},
    not_planning: {en: 'Not planning to', pl: 'Nie planuję ślubu'},
  },
  relocation: {
    no: {en: 'Staying where I am', pl: 'Zostaję tu, gdzie jestem'},
    nearby: {en: 'Somewhere nearby', pl: 'Gdzieś niedaleko'},
    within_country: {en: 'Within the country', pl: 'W granicach kraju'},
    anywhere: {en: 'Anywhere', pl: 'Dokądkolwiek'},
  },
  faithPractice: {
    central: {en: 'At the centre of my life', pl: 'Jest w centrum mojego życia'},
    important: {en: 'An important part', pl: 'Jest dla mnie ważna'},
    occasional: {en: 'On special occasions', pl: 'Od święta'},
    none: {en: 'Not part of my life', pl: 'Nie odgrywa roli'},
  },
};

export function answerLabel<Field extends AnswerField>(
  field: Field,
  answer: NonNullable<Answers[Field]>,
): Label {
  return ANSWER_LABELS[field][answer];
}
