import type { signIn as korean } from '../ko/signIn';
import type { Translation } from '../types';

export const signIn: Translation<typeof korean> = {
  otherNumber: 'Change number',
  phone: {
    title: 'Start with your mobile number',
    body: 'Top up at a discount, and pay by QR at markets across Korea.',
    label: 'Mobile number',
    send: 'Send code',
    problems: {
      notANumber: 'Enter your mobile number in digits.',
      foreign: 'Only Korean mobile numbers can be used.',
      notMobile: 'Enter a mobile number, such as one that starts with 010.',
      wrongLength: 'That number has too few or too many digits.',
    },
  },
  code: {
    title: 'Enter the code',
    body: 'We texted it to {{phone}}.',
    label: 'SMS code',
    hint: 'It has 6 digits. Never tell it to anyone.',
    malformed: 'Enter the 6 digits.',
    timeLeft: '{{time}} left',
    resend: 'Send a new code',
    resent: 'We sent a new code',
  },
  profile: {
    title: 'Your name and birth date',
    body: 'Bank accounts and gifts are matched on your name. Write it as your bank has it.',
    name: 'Name',
    nameMissing: 'Enter your name.',
    nameTooLong: 'Enter your name, in up to {{most}} characters.',
    birthDate: 'Birth date',
    birthDateHint: 'Year, month, day, as in 19550301',
    birthDateWrong: 'Enter a past date as year, month, day: 19550301.',
    checkTitle: 'Is this right?',
    checkBody: 'You cannot change it yourself afterwards.',
    correct: 'Yes, save',
    edit: 'Edit',
  },
  extras: {
    title: 'Add a quicker way to confirm?',
    body: 'Use one in place of your password. You can also do this later in Settings.',
    start: 'Get started',
  },
  newDevice: {
    title: 'Enter your password',
    body: 'You have not used this device before.',
  },
  reset: {
    title: 'Verify your identity',
    body: 'Set a new password with your sign-up details and an SMS code.',
    accountNumber: 'Linked account number',
    accountNumberHint: 'The full number of one account that you linked',
    accountNumberWrong: 'Enter the account number in digits.',
    consequences:
      'A reset signs out your other devices. For 24 hours, payments and gifts are limited to {{limit, won}} in total.',
    done: 'Your new password is set',
  },
  refusals: {
    WRONG_CODE: 'That code is wrong. Check the text message.',
    CODE_EXPIRED: 'This code no longer works. Ask for a new one.',
    SIGN_IN_UNFINISHED: 'Finish signing in first.',
    PROFILE_ALREADY_SET: 'Only the scheme’s operator can change a name or birth date.',
    PASSWORD_REPEATED: 'A password cannot be one digit repeated.',
    PASSWORD_CONSECUTIVE: 'A password cannot be a run such as 123456.',
    PASSWORD_IS_BIRTH_DATE: 'A password cannot be your birth date.',
    WRONG_CREDENTIAL: 'That is not right. Tries left before a 30-minute lock: {{triesLeft}}.',
    METHOD_UNAVAILABLE: 'That method does not work now. Use your password.',
    AUTH_LOCKED: 'There were 5 wrong tries. You can try again at {{lockedUntil, time}}.',
    RESET_MISMATCH: 'These details differ from the ones you signed up with.',
    RESET_LOCKED: 'Too many tries at a reset. Try again tomorrow.',
    RESET_LIMIT:
      'For 24 hours after a password reset, payments and gifts are limited to ₩50,000 in total, and no card can be added.',
  },
};
