import type { pay as korean } from '../ko/pay';
import type { Translation } from '../types';

export const pay: Translation<typeof korean> = {
  title: 'Pay QR',
  topUp: 'Top up',
  scan: {
    hint: 'Fit the shop’s QR inside the frame',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    foreign: 'That is not a Market Voucher QR. Point at the shop’s payment QR.',
    damaged: 'That QR is damaged. Try again, or type the merchant code.',
    again: 'Scan again',
  },
  camera: {
    title: 'The camera reads the shop’s QR',
    askable:
      'It is on only while you scan. Without it, you can still pay by typing the merchant code.',
    blocked: 'Camera access is off. Turn it on in Settings, or pay by typing the merchant code.',
    unavailable: 'The camera could not start. Pay by typing the merchant code.',
    allow: 'Allow the camera',
  },
  code: {
    open: 'Type the merchant code',
    label: 'Merchant code',
    hint: 'The 8 digits under the shop’s QR.',
    wrong: 'That is not a merchant code. Check the 8 digits.',
  },
  price: {
    title: 'Pay',
    question: 'What is the price?',
    balance: 'Balance {{balance, won}}',
    PercentOff: '{{value}}% off',
    AmountOff: '{{value, won}} off',
    pay: 'Pay {{amount, won}}',
    summary: 'Pay {{shop}}',
    discounted: '{{discount, won}} off {{price, won}}',
    empty: 'Insufficient balance',
    emptyBody: 'Your balance is ₩0. Top up, and you can pay at once.',
    cannotPay: 'You cannot pay this shop',
  },
  receipt: {
    title: 'Payment',
    price: 'Price',
    discount: 'Shop discount',
    amount: 'You pay',
    fromGifts: 'From gifts',
    fromTopUps: 'From top-ups',
    channel: 'Method',
    time: 'Paid at',
    requestedAt: 'Requested at',
    cancelledAt: 'Cancelled at',
    declinedAt: 'Declined at',
    cancelHelp: 'To cancel a payment, ask the shop on the day you paid.',
  },
  channels: { QR: 'QR', Card: 'Card', Online: 'Online' },
  headlines: {
    Approved: 'Paid',
    Held: 'NOT paid yet',
    Declined: 'NOT paid',
    Cancelled: 'Payment cancelled',
  },
  explanations: {
    Held: 'This payment is under review, and the shop has received nothing. Unless it is approved within 30 minutes, the money returns to your balance.',
    Declined:
      'This payment was declined, and the shop received nothing. The money is in your balance.',
    Cancelled: 'The shop cancelled it, and the money went back to your balance.',
  },
  refusals: {
    MERCHANT_NOT_FOUND: 'No shop has this code.',
    MERCHANT_UNAVAILABLE: 'This shop cannot take vouchers now.',
    OWN_MERCHANT: 'You cannot pay your own shop.',
  },
};
