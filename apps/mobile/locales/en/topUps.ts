import type { topUps as korean } from '../ko/topUps';
import type { Translation } from '../types';

export const topUps: Translation<typeof korean> = {
  title: 'Top-up',
  fromAccount: 'From account',
  toAccount: 'To account',
  faceAmount: 'Top-up amount',
  discount: '{{rate, percent}} discount',
  charge: 'You pay',
  date: 'Date',
  status: {
    Pending: 'Checking',
    Held: 'Under review',
    Completed: 'Completed',
    Failed: 'Failed',
    Cancelled: 'Cancelled',
    Refunded: 'Refunded',
  },
  enter: {
    question: 'How much?',
    room: 'You can top up {{room, won}} more this month',
    step: 'Top up in steps of {{step, won}}',
    addAccount: 'Add an account',
    underReview: 'You cannot top up right now',
    noRoom: 'You have reached this month’s limit',
    noRoomHint: 'You can top up {{limit, won}} a month. The limit starts again on the 1st.',
  },
  review: {
    heading: 'Top up {{amount, won}}?',
    policy: 'Before you top up',
    confirm: 'Top up {{amount, won}}',
    prompt: 'Voucher top-up',
    promptDetail: '{{amount, won}} from {{account}}',
  },
  waiting: {
    Pending: {
      title: 'Checking with your bank',
      body: 'There is no need to top up again. We keep checking if you leave, and will tell you the result.',
    },
    Held: {
      title: 'Your top-up is under review',
      body: 'For your safety we check a large top-up made soon after adding an account. You have not been charged, and we will tell you the result.',
    },
  },
  failure: {
    funds: 'The account does not have enough money.',
    limit: 'This is over the account’s withdrawal limit.',
    closedAccount: 'The account is closed.',
    declined: 'The bank declined the withdrawal.',
    rejected: 'It was not approved in the review.',
    holderMismatch: 'The account is not in your name.',
  },
  result: {
    done: 'Topped up',
    failed: 'The top-up failed',
    notCharged: 'No money left your account.',
    edit: 'Change account or amount',
    otherAccount: 'Use another account',
    details: 'See top-up details',
    balance: 'Balance now',
  },
  usage: {
    used: 'Used',
    left: 'Left',
    refunded: 'Already refunded',
    bar: '{{used, won}} of {{face, won}} used',
    mark: '{{share, percent}} mark · {{amount, won}}',
  },
  uses: { title: 'Spent on', reserved: 'Waiting', more: 'Show more' },
  detail: {
    title: 'Top-up details',
    purchase: 'Purchase',
    again: 'Top up again',
    cancelUntil: 'While it is unused, you can cancel until {{at, dayTime}}.',
    cancelEnded: 'The {{days}} days for cancelling ended on {{at, dayTime}}.',
    noDeadline: 'There is no deadline, so you can keep spending and ask later.',
    spendMore: 'Spend {{amount, won}} more to get the rest refunded',
    spentFirst: 'That includes {{amount, won}} of gifts and older top-ups, which are spent first.',
    reserved:
      '{{amount, won}} in waiting gifts or payments counts towards a refund once they go through.',
    nothingLeft: 'Nothing is left of this top-up',
    spendOnly: 'You can use what is left for payments and gifts',
  },
  cancel: {
    open: 'Cancel top-up',
    available: 'Cancel to get all {{amount, won}} back',
    effect:
      '{{amount, won}} in vouchers leaves your balance at once, and no longer counts against that month’s limit.',
    done: 'Top-up cancelled',
  },
  refund: {
    open: 'Request refund',
    available: 'You can get {{amount, won}} refunded',
    effect:
      'The remaining {{amount, won}} in vouchers leaves your balance at once. This cannot be undone.',
    done: 'Refund requested',
  },
  request: {
    title: 'Cancel or refund',
    heading: 'Get {{amount, won}} back?',
    discountBack: 'Your {{rate, percent}} discount',
    paidBack: 'You get back',
    whyLess:
      'You get back what you paid: the vouchers’ value less the discount that you got on them. There is no fee.',
    sameAccount: 'It goes to the account that paid',
    confirm: 'Get {{amount, won}} back',
    promptDetail: 'To {{account}}',
    leftBalance: '{{amount, won}} in vouchers has left your balance.',
    pickBelow: 'It has not reached your bank. Pick another account below.',
    none: 'There is nothing to cancel or refund now',
  },
  payout: {
    requested: 'Requested',
    Sending: 'Sending to your account',
    Paid: 'Paid into your account',
    NeedsAccount: 'Choose an account',
    sendingHint: 'We keep trying until the bank takes it, and will tell you when it has.',
    closedHint: 'The account is closed, so the bank could not take it. Your money is safe with us.',
    refusedHint: 'The bank did not take the deposit. Your money is safe with us.',
    redirect: 'Send to this account',
  },
  policy: {
    title: 'Cancel and refund policy',
    link: 'Read the full policy',
    heading: 'How to get a top-up back',
    example: 'An example refund',
    more: 'Good to know',
    cancel: {
      title: 'Unused? Cancel within {{days}} days',
      body: 'You get back all that you paid.',
    },
    refund: {
      title: 'Used {{share, percent}}? Refund the rest any time',
      body: 'Once you have used {{threshold, won}} of {{face, won}}, you get back what is left, less the discount on it.',
    },
    between: {
      title: 'Otherwise it cannot be paid back',
      body: 'What is left stays yours, for payments and gifts.',
    },
    order: {
      title: 'Each top-up counts on its own',
      body: 'Payments use received gifts first, then your oldest top-up. A top-up keeps the discount rate that it was bought at.',
    },
    gifts: {
      title: 'Gifts that you send count as used',
      body: 'An unclaimed gift, or anything under review, counts towards the {{share, percent}} once it goes through. Money that comes back is unused again.',
    },
    received: { title: 'Received gifts cannot be refunded', body: 'You can spend them at once.' },
    account: {
      title: 'It goes to the account that paid',
      body: 'If that account is deleted or closed, you choose another of your own.',
    },
    limit: {
      title: 'A cancel frees your monthly limit',
      body: 'It frees the limit of the month in which you topped up. A refund does not.',
    },
  },
  refusals: {
    TOP_UP_AMOUNT: 'Top up in steps of {{step, won}}, up to {{max, won}}.',
    MONTHLY_LIMIT: 'That is over the monthly limit. You have {{room, won}} left this month.',
    CANCEL_NOT_ALLOWED:
      'This top-up cannot be cancelled: it is used, already cancelled, or past the deadline.',
    REFUND_NOT_ALLOWED:
      'This top-up cannot be refunded now. Its details show what is used and what is left.',
    PAYOUT_ACCOUNT_NEEDED:
      'The account that paid is deleted or closed. Choose where the money should go.',
    PAYOUT_ACCOUNT_FIXED: 'The money can go only to the account that paid.',
    PAYOUT_UNDER_WAY: 'This money is already on its way, or has arrived.',
  },
};
