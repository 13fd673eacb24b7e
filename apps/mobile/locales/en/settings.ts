import type { settings as korean } from '../ko/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof korean> = {
  title: 'Settings',
  profileNote: 'Gifts and accounts are matched on these, so only the operator can change them.',
  wallet: 'My wallet',
  bankAccounts: 'Bank accounts',
  cards: 'Payment cards',
  gifts: 'Gifts',
  refundPolicy: 'Cancel and refund policy',
  app: 'Security and app',
  authMethods: 'Auth methods',
  authMethodsNote: 'Password, pattern, biometrics',
  language: 'Language · 언어',
  languages: { device: 'Same as the phone', ko: '한국어', en: 'English' },
  permissions: {
    title: 'Permissions',
    intro: 'You can top up, pay and gift without any of the optional ones.',
    allow: 'Allow',
    inBrowser: "Allow it in the browser's site settings.",
    states: {
      granted: 'Allowed',
      askable: 'Not yet',
      blocked: 'Off',
      unavailable: 'Not available',
    },
    notifications: {
      title: 'Notifications (required)',
      purpose: 'For payment alerts, announcements and promotions.',
    },
    camera: {
      title: 'Camera (optional)',
      purpose: "To scan a shop's QR and take photos to attach. Without it, type the merchant code.",
    },
    photos: {
      title: 'Photos and files (optional)',
      purpose: 'To attach a business licence, and for the security check at launch.',
    },
    location: {
      title: 'Location (optional)',
      purpose: 'To find shops near you. Without it, search by district.',
    },
    contacts: {
      title: 'Contacts (optional)',
      purpose: 'To pick who gets a gift. Without it, type the name and number.',
    },
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    body: 'This wipes only what is saved on this device. Your balance and history will be there when you sign in again.',
  },
};
