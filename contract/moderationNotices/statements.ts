import type {Language, Wording} from '../common/wording.ts';
import {isRestriction, type Notice, type NoticeKind} from './endpoints.ts';
import {REASON_LABELS} from '../moderation/reasons.ts';

const NOTICES: Record<NoticeKind, {title: Wording; effect: Wording}> = {
  profile_rejected: {
    title: {en: 'Your profile needs a change', pl: 'Twój profil wymaga poprawki'},
    effect: {
      en: 'This version is not shown to anyone. Edit your profile and we will check it again.',
      pl: 'Tej wersji nikt nie zobaczy. Popraw profil, a sprawdzimy go ponownie.',
    },
  },
  photo_rejected: {
    title: {en: 'A photo was not approved', pl: 'Zdjęcie nie zostało zatwierdzone'},
    effect: {
      en: 'That photo is not shown to anyone. You can replace it with another.',
      pl: 'Tego zdjęcia nikt nie zobaczy. Możesz zastąpić je innym.',
    },
  },
  taken_down: {
    title: {en: 'Your profile was taken down', pl: 'Twój profil został ukryty'},
    effect: {
      en: 'Only you can see it until you edit it and a moderator approves the new version.',
      pl: 'Widzisz go tylko Ty, dopóki go nie poprawisz, a moderator nie zatwierdzi nowej wersji.',
    },
  },
  suspended: {
    title: {en: 'Your account is suspended', pl: 'Twoje konto jest zawieszone'},
    effect: {
      en: 'Your profile is hidden and you cannot use the service. The suspension has no end date.',
      pl: 'Twój profil jest ukryty i nie możesz korzystać z serwisu. Zawieszenie jest bezterminowe.',
    },
  },
  suspension_lifted: {
    title: {en: 'Your account is active again', pl: 'Twoje konto jest znów aktywne'},
    effect: {en: 'A moderator lifted the suspension.', pl: 'Moderator cofnął zawieszenie.'},
  },
  profile_restored: {
    title: {en: 'Your profile is back', pl: 'Twój profil jest znów widoczny'},
    effect: {en: 'A moderator restored it.', pl: 'Moderator go przywrócił.'},
  },
  verified: {
    title: {en: 'Your photos are verified', pl: 'Twoje zdjęcia są zweryfikowane'},
    effect: {
      en: 'Your profile now shows the badge. We have deleted the selfie.',
      pl: 'Przy Twoim profilu widać już odznakę. Selfie zostało usunięte.',
    },
  },
  selfie_rejected: {
    title: {en: 'We could not verify your selfie', pl: 'Nie udało się zweryfikować selfie'},
    effect: {
      en: 'We have deleted it. You can try again with a new pose.',
      pl: 'Zdjęcie zostało usunięte. Możesz spróbować ponownie z nową pozą.',
    },
  },
  appeal_accepted: {
    title: {en: 'Your appeal was accepted', pl: 'Odwołanie zostało uwzględnione'},
    effect: {
      en: 'We looked again and withdrew the decision. We are sorry for the trouble.',
      pl: 'Po ponownym sprawdzeniu cofnęliśmy decyzję. Przepraszamy za kłopot.',
    },
  },
  appeal_refused: {
    title: {en: 'Your appeal was refused', pl: 'Odwołanie zostało odrzucone'},
    effect: {
      en: 'We looked again and the decision stands. You can still take it to a certified out-of-court dispute body or to a court.',
      pl: 'Po ponownym sprawdzeniu podtrzymujemy decyzję. Nadal możesz zwrócić się do certyfikowanego organu pozasądowego rozstrzygania sporów lub do sądu.',
    },
  },
  report_upheld: {
    title: {en: 'We acted on your report', pl: 'Zareagowaliśmy na Twoje zgłoszenie'},
    effect: {
      en: 'A moderator found a breach of our rules and restricted the account. Thank you for telling us.',
      pl: 'Moderator stwierdził naruszenie zasad i ograniczył to konto. Dziękujemy za sygnał.',
    },
  },
  report_dismissed: {
    title: {en: 'We looked into your report', pl: 'Sprawdziliśmy Twoje zgłoszenie'},
    effect: {
      en: 'A moderator found no breach of our rules this time. If anything else happens, tell us again.',
      pl: 'Tym razem moderator nie stwierdził naruszenia zasad. Jeśli wydarzy się coś jeszcze, daj nam znać.',
    },
  },
  scam_contact: {
    title: {
      en: 'Someone you talked to was suspended for a scam',
      pl: 'Osoba z Twoich rozmów została zawieszona za oszustwo',
    },
    effect: {
      en: 'Do not send them money or codes, here or anywhere else. If you already have, call your bank now and tell the police. It is not your fault.',
      pl: 'Nie przekazuj jej pieniędzy ani kodów, także poza aplikacją. Jeśli już do tego doszło, od razu zadzwoń do banku i zawiadom policję. To nie Twoja wina.',
    },
  },
};

const PHRASES = {
  reason: {en: 'Reason', pl: 'Powód'},
  note: {en: 'From the moderator', pl: 'Od moderatora'},
  afterReport: {
    en: 'A person made this decision after a report. It was not automated.',
    pl: 'Decyzję podjął człowiek po otrzymaniu zgłoszenia. Nie była automatyczna.',
  },
  ownReview: {
    en: 'A person made this decision in our own review. Automatic checks can point a moderator to a profile, but never decide.',
    pl: 'Decyzję podjął człowiek w ramach naszej własnej kontroli. Automatyczne sygnały mogą wskazać profil moderatorowi, ale o niczym nie rozstrzygają.',
  },
  terms: {
    en: 'It rests on the rules for profiles and conduct in our terms of service.',
    pl: 'Jej podstawą są zasady dotyczące profili i zachowania, zapisane w regulaminie.',
  },
  law: {
    en: 'It rests on the law and on the ban on illegal content in our terms of service.',
    pl: 'Jej podstawą są przepisy prawa oraz regulaminowy zakaz publikowania nielegalnych treści.',
  },
  redress: {
    en: 'You can appeal in the app for six months, free of charge, and you can go to a certified out-of-court dispute body or to a court.',
    pl: 'Przez sześć miesięcy możesz bezpłatnie odwołać się w aplikacji. Możesz też zwrócić się do certyfikowanego organu pozasądowego rozstrzygania sporów lub do sądu.',
  },
} satisfies Record<string, Wording>;

export interface Statement {
  title: string;
  effect: string;
  facts: {label: string; text: string}[];
  /** For a restriction: how it was decided, on what ground, and what the member can do. */
  grounds: string | null;
}

/** A notice in words. The app and the mail both show this. */
export function statementOf(
  {kind, reason, note, afterReport}: Pick<Notice, 'kind' | 'reason' | 'note' | 'afterReport'>,
  language: Language,
): Statement {
  const grounds = [
    afterReport ? PHRASES.afterReport : PHRASES.ownReview,
    reason === 'illegal_content' ? PHRASES.law : PHRASES.terms,
    PHRASES.redress,
  ];
  return {
    title: NOTICES[kind].title[language],
    effect: NOTICES[kind].effect[language],
    facts: [
      ...(reason ? [{label: PHRASES.reason[language], text: REASON_LABELS[reason][language]}] : []),
      ...(note ? [{label: PHRASES.note[language], text: note}] : []),
    ],
    grounds: isRestriction(kind) ? grounds.map(phrase => phrase[language]).join(' ') : null,
  };
}
