import type {Language, Wording} from '../common/wording.ts';
import type {Gender, Goal, Prompt, RejectionReason, Value} from './ids.ts';

/** `pl` suits anyone. Where Polish is more natural with a gender, those forms stand beside it. */
export interface Label extends Wording {
  readonly plFor?: Partial<Record<Gender, string>>;
}

export function labelOf(label: Label, language: Language, gender?: Gender | null): string {
  return (language === 'pl' && gender && label.plFor?.[gender]) || label[language];
}

export const GENDER_LABELS: Record<Gender, Label> = {
  woman: {en: 'Woman', pl: 'Kobieta'},
  man: {en: 'Man', pl: 'Mężczyzna'},
  nonbinary: {en: 'Non-binary', pl: 'Osoba niebinarna'},
};

/** In the plural, as the answer to "Who would you like to see?". */
export const SOUGHT_GENDER_LABELS: Record<Gender, Label> = {
  woman: {en: 'Women', pl: 'Kobiety'},
  man: {en: 'Men', pl: 'Mężczyźni'},
  nonbinary: {en: 'Non-binary people', pl: 'Osoby niebinarne'},
};

export const GOAL_LABELS: Record<Goal, Label> = {
  marriage: {en: 'Marriage', pl: 'Małżeństwo'},
  relationship: {en: 'A lasting relationship', pl: 'Trwały związek'},
  friendship: {en: 'Friendship', pl: 'Przyjaźń'},
};

/** Said about a member, in the middle of a line. */
export const GOAL_PHRASES: Record<Goal, Label> = {
  marriage: {en: 'hoping for marriage', pl: 'myśli o małżeństwie'},
  relationship: {en: 'looking for a lasting relationship', pl: 'szuka trwałego związku'},
  friendship: {en: 'looking for friendship', pl: 'szuka przyjaźni'},
};

export const VALUE_LABELS: Record<Value, Label> = {
  love: {en: 'Love', pl: 'Miłość'},
  family: {en: 'Family', pl: 'Rodzina'},
  honesty: {en: 'Honesty', pl: 'Uczciwość'},
  fidelity: {en: 'Fidelity', pl: 'Wierność'},
  friendship: {en: 'Friendship', pl: 'Przyjaźń'},
  faith: {en: 'Faith', pl: 'Wiara'},
  kindness: {en: 'Kindness', pl: 'Życzliwość'},
  respect: {en: 'Respect', pl: 'Szacunek'},
  humour: {en: 'Humour', pl: 'Poczucie humoru'},
  growth: {en: 'Growth', pl: 'Rozwój'},
  stability: {en: 'Stability', pl: 'Stabilność'},
  responsibility: {en: 'Responsibility', pl: 'Odpowiedzialność'},
  tradition: {en: 'Tradition', pl: 'Tradycja'},
  independence: {en: 'Independence', pl: 'Niezależność'},
  generosity: {en: 'Generosity', pl: 'Hojność'},
  patience: {en: 'Patience', pl: 'Cierpliwość'},
  curiosity: {en: 'Curiosity', pl: 'Ciekawość świata'},
  health: {en: 'Health', pl: 'Zdrowie'},
  ambition: {en: 'Ambition', pl: 'Ambicja'},
  simplicity: {en: 'Simplicity', pl: 'Prostota'},
};

export const PROMPT_LABELS: Record<Prompt, Label> = {
  home_means: {en: 'To me, home means', pl: 'Dom to dla mnie'},
  i_show_love_by: {en: 'I show love by', pl: 'Miłość okazuję przez'},
  ordinary_sunday: {en: 'My ordinary Sunday', pl: 'Moja zwykła niedziela'},
  after_an_argument: {en: 'After an argument, I', pl: 'Po kłótni zwykle'},
  in_ten_years: {en: 'In ten years, I hope', pl: 'Moje życie za dziesięć lat'},
  learned_from_family: {en: 'My family taught me', pl: 'Rodzina nauczyła mnie'},
  never_compromise: {en: 'I never compromise on', pl: 'Nie uznaję kompromisów, gdy chodzi o'},
  grateful_for: {
    en: 'I am grateful for',
    pl: 'Czuję wdzięczność za',
    plFor: {woman: 'Jestem wdzięczna za', man: 'Jestem wdzięczny za'},
  },
};

export const REJECTION_LABELS: Record<RejectionReason, Label> = {
  no_clear_face: {en: 'The face is not clearly visible', pl: 'Twarz nie jest wyraźnie widoczna'},
  not_own_photo: {en: 'The photo shows someone else', pl: 'Zdjęcie przedstawia kogoś innego'},
  inappropriate_photo: {en: 'The photo is inappropriate', pl: 'Zdjęcie jest niestosowne'},
  offensive_text: {en: 'The text is offensive', pl: 'Tekst jest obraźliwy'},
  contact_details: {
    en: 'It contains contact details or links',
    pl: 'Zawiera dane kontaktowe lub linki',
  },
  not_genuine: {en: 'The details do not seem genuine', pl: 'Dane nie wyglądają na prawdziwe'},
  advertising: {en: 'It contains advertising', pl: 'Zawiera reklamę'},
  underage: {en: 'The person appears to be under 18', pl: 'Osoba wygląda na niepełnoletnią'},
};
