import { review, settle } from './back-office';
import { abandonCard, payByCard, reverseCard } from './cards';
import { buyBudget, gift, sendGiftList, signUp, takeBack } from './gifts';
import { payOnline } from './malls';
import { cancelPayment, pay } from './payments';
import { payBack, topUp } from './top-ups';

const WEIGHTS = {
  topUp: { weight: 85, run: topUp },
  pay: { weight: 105, run: pay },
  payByCard: { weight: 30, run: payByCard },
  reverseCard: { weight: 8, run: reverseCard },
  abandonCard: { weight: 4, run: abandonCard },
  payOnline: { weight: 15, run: payOnline },
  gift: { weight: 65, run: gift },
  cancel: { weight: 30, run: payBack('cancel') },
  refund: { weight: 45, run: payBack('refund') },
  takeBack: { weight: 30, run: takeBack },
  cancelPayment: { weight: 30, run: cancelPayment },
  release: { weight: 12, run: review('release') },
  reject: { weight: 12, run: review('reject') },
  settle: { weight: 4, run: settle },
  sendGiftList: { weight: 4, run: sendGiftList },
  buyBudget: { weight: 2, run: buyBudget },
  signUp: { weight: 1, run: signUp },
};

/** Each is listed as many times as its weight. */
export const OPERATIONS = Object.entries(WEIGHTS).flatMap(([name, { weight, run }]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);
