import { onlineManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@voucher/core';
import type { Confirmation, KeyState, RouteName } from '@voucher/core/api';
import { isAuthRefusal } from '@/api/authMethods';
import { RefusalError, call, isRefusal, isUnknownOutcome } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { askConfirmation } from './authPrompt';
import { savedMoneyAction, type SavedMoneyAction } from './savedMoneyAction';

/** After this long the user may have paid in cash, so nothing is sent without asking again. */
const CONFIRMATION_LIFE_MS = 5 * MINUTE_MS;

export type Phase =
  | { name: 'confirming' }
  | { name: 'checking' }
  | { name: 'unknown'; error: unknown }
  /** The server has not run the call, though a late copy still could. */
  | { name: 'unseen'; error?: unknown }
  | { name: 'refused'; error: unknown }
  /** The call ran, and the screen that made it is not there to show the record. */
  | { name: 'recorded'; recordId: string }
  | { name: 'finished' };

/** Gives the record to the screen that asked for it; false if that screen has closed. */
export type RecordListener = (record: unknown) => boolean;

const callRoute = call as (route: RouteName, input: object) => Promise<unknown>;

/** One idempotency key, from the auth prompt to an outcome that is known for certain. */
export class MoneyActionRun {
  /** True once a copy went unanswered. From then on, only the server can say that nothing ran. */
  private mayHaveRun = false;
  private confirmed: { auth: Confirmation; at: number } | null = null;
  private isAbandoned = false;

  constructor(
    private readonly userId: string,
    readonly action: SavedMoneyAction,
    private readonly onPhase: (phase: Phase) => void,
    readonly onRecord?: RecordListener,
  ) {}

  async confirm(earlierRefusal?: RefusalError): Promise<void> {
    this.onPhase({ name: 'confirming' });
    const send = (auth: Confirmation): Promise<unknown> => {
      this.confirmed = { auth, at: Date.now() };
      return this.send(auth);
    };
    await this.settle(askConfirmation(this.action.summary, send, earlierRefusal));
  }

  /** Repeats the call with the same key while the confirmation is fresh; otherwise only asks. */
  async repeat(): Promise<void> {
    if (!this.confirmed || Date.now() - this.confirmed.at > CONFIRMATION_LIFE_MS)
      return this.lookUp();
    this.onPhase({ name: 'checking' });
    await this.settle(this.send(this.confirmed.auth));
  }

  lookUp(error?: unknown): Promise<void> {
    return this.askAboutKey('GET /idempotency-keys/:key', error);
  }

  discard(): Promise<void> {
    return this.askAboutKey('DELETE /idempotency-keys/:key');
  }

  forgetConfirmation(): void {
    this.confirmed = null;
  }

  /** At sign-out. The saved copy stays, for this user's next sign-in. */
  abandon(): void {
    this.isAbandoned = true;
  }

  async finish(phase: Phase = { name: 'finished' }): Promise<void> {
    this.forgetConfirmation();
    await savedMoneyAction.remove(this.userId);
    this.onPhase(phase);
  }

  private async send(auth: Confirmation, repeatsLeft = 1): Promise<unknown> {
    const { route, input, idempotencyKey } = this.action;
    await savedMoneyAction.save(this.userId, this.action);
    try {
      return await callRoute(route, { ...input, body: { ...input.body, idempotencyKey, auth } });
    } catch (error) {
      if (isRefusal(error, 'UNDER_REVIEW') && error.record) return error.record;
      // Nothing is outstanding after a wrong password, so the next launch has nothing to ask.
      if (isAuthRefusal(error) && !this.mayHaveRun) await savedMoneyAction.remove(this.userId);
      if (!isUnknownOutcome(error)) throw error;
      this.mayHaveRun = true;
      const mayRepeat = repeatsLeft > 0 && !this.isAbandoned && onlineManager.isOnline();
      if (error.reason === 'server' || !mayRepeat) throw error;
      return this.send(auth, repeatsLeft - 1);
    }
  }

  /** `reply` is the record, or null when the user closed the prompt. */
  private async settle(reply: Promise<unknown>): Promise<void> {
    let record: unknown;
    try {
      record = await reply;
    } catch (error) {
      return this.isAbandoned ? undefined : this.settleError(error);
    }
    if (this.isAbandoned) return;
    if (record === null) return this.mayHaveRun ? this.lookUp() : this.finish();
    void queryClient.invalidateQueries();
    return this.onRecord?.(record) ? this.finish() : this.lookUp();
  }

  private async settleError(error: unknown): Promise<void> {
    if (isUnknownOutcome(error)) return this.onPhase({ name: 'unknown', error });
    if (isAuthRefusal(error)) return this.confirm(error);
    // A refusal such as "too many requests" says nothing about the copy that went unanswered.
    if (this.mayHaveRun) return this.lookUp(error);
    void queryClient.invalidateQueries();
    await this.finish({ name: 'refused', error });
  }

  private async askAboutKey(
    route: `${'GET' | 'DELETE'} /idempotency-keys/:key`,
    earlierError?: unknown,
  ): Promise<void> {
    this.mayHaveRun = true;
    this.forgetConfirmation();
    this.onPhase({ name: 'checking' });
    let key: KeyState;
    try {
      key = await call(route, { params: { key: this.action.idempotencyKey } });
    } catch (error) {
      return this.onPhase({ name: 'unknown', error });
    }
    if (this.isAbandoned) return;
    if (key.state === 'unseen') return this.onPhase({ name: 'unseen', error: earlierError });

    void queryClient.invalidateQueries();
    if (key.recordId) return this.onPhase({ name: 'recorded', recordId: key.recordId });
    if (key.state === 'closed' || !key.refusal) return this.finish();
    const error = new RefusalError(key.refusal.code as RefusalError['code'], key.refusal.details);
    await this.finish({ name: 'refused', error });
  }
}
