import type { RouteName } from '@voucher/core/api';
import { secureStorage } from '@/services/secureStorage';
import type { Summary } from './authPrompt';

export type ResultScreen = 'PaymentDetail' | 'TopUpDetail' | 'GiftDetail' | 'SaleDetail' | 'Cards';

/** A money call without its key or confirmation. */
export interface MoneyRequest {
  route: RouteName;
  input: { params?: object; body: object };
  summary: Summary;
  /** Shows the record when the screen that asked for it is gone. */
  resultScreen: ResultScreen;
}

export interface SavedMoneyAction extends MoneyRequest {
  idempotencyKey: string;
}

/**
 * Kept in secure storage, since a request can hold a card number, and kept through sign-out, since
 * the question that it answers stays open. A change of shape needs a new version and a migration.
 */
const storageKey = (userId: string): string => `moneyAction.v1.${userId}`;

export const savedMoneyAction = {
  async load(userId: string): Promise<SavedMoneyAction | null> {
    const saved = await secureStorage.get(storageKey(userId));
    return saved ? (JSON.parse(saved) as SavedMoneyAction) : null;
  },
  save: (userId: string, action: SavedMoneyAction): Promise<void> =>
    secureStorage.set(storageKey(userId), JSON.stringify(action)),
  /** A copy that cannot be removed only makes the next launch look its key up again. */
  remove: (userId: string): Promise<void> =>
    secureStorage.remove(storageKey(userId)).catch(() => {}),
};
