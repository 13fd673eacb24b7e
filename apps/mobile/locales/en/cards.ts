import type { cards as korean } from '../ko/cards';
import type { Translation } from '../types';

export const cards: Translation<typeof korean> = {
  refusals: {
    CARD_LIMIT: 'You can have up to {{limit}} cards. Delete one that you no longer use.',
    CARD_DUPLICATE: 'You have already added this card.',
    CARD_TAKEN: "This card is in someone else's wallet. It has to be deleted there first.",
    CARD_AFTER_RESET:
      'No card can be added for 24 hours after a password reset. You can add one from {{until, dayTime}}.',
  },
};
