import {defineErrors} from '../common/errors.ts';

export const moderationErrors = defineErrors({
  already_decided: {
    status: 409,
    en: 'This item has already been decided, or a newer one has replaced it.',
    pl: 'Ta sprawa została już rozstrzygnięta albo zastąpiła ją nowsza.',
  },
  claimed: {
    status: 409,
    en: 'Another moderator is working on this item.',
    pl: 'Tą sprawą zajmuje się inny moderator.',
  },
  new_reports: {
    status: 409,
    en: 'Another report has just arrived. Read it before you decide.',
    pl: 'Właśnie wpłynęło kolejne zgłoszenie. Przeczytaj je przed podjęciem decyzji.',
  },
  own_case: {
    status: 403,
    en: 'This concerns you, so another moderator has to handle it.',
    pl: 'Ta sprawa dotyczy Ciebie, więc musi się nią zająć inny moderator.',
  },
  wrong_decision: {
    status: 400,
    en: 'That decision or reason does not fit this item.',
    pl: 'Ta decyzja lub jej powód nie pasuje do tej sprawy.',
  },
  standing_changed: {
    status: 409,
    en: 'This no longer applies to the account. Refresh to see how it stands.',
    pl: 'Stan konta na to nie pozwala. Odśwież, aby zobaczyć aktualny.',
  },
});
