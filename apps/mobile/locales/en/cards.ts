import type { cards as korean } from '../ko/cards';
import type { Translation } from '../types';

export const cards: Translation<typeof korean> = {
  title: 'Payment cards',
  add: 'Add a card',
  name: 'Card {{mask}}',
  empty: 'No cards yet',
  emptyBody: 'Add a card to pay shops from your balance without opening the app.',
  listHint:
    'At a participating shop, a card pays from your balance. If you lose one, switch it off.',
  on: 'On · pays from your balance',
  off: 'Off · cannot use your balance',
  notSwitched: 'The card was not switched',
  remove: {
    action: 'Delete {{name}}',
    title: 'Delete this card?',
    body: '{{name}} will stop paying. Your balance and history stay as they are.',
    done: 'Card deleted',
  },
  form: {
    heading: "What is the card's number?",
    number: 'Card number',
    numberHint: 'The long number on the card. Afterwards only its last four digits are shown.',
    badNumber: 'That is not a card number. Check for a missing or wrong digit.',
    warning:
      'The card will pay from your balance with no password. Never add a number that someone else gives you.',
    submit: 'Add this card',
    done: 'Card added',
  },
  refusals: {
    CARD_LIMIT: 'You can have up to {{limit}} cards. Delete one that you no longer use.',
    CARD_DUPLICATE: 'You have already added this card.',
    CARD_TAKEN: "This card is in someone else's wallet. It has to be deleted there first.",
    CARD_AFTER_RESET:
      'No card can be added for 24 hours after a password reset. You can add one from {{until, dayTime}}.',
  },
};
