import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { MoneyActionRun, type Phase, type RecordListener } from './MoneyActionRun';
import { savedMoneyAction, type MoneyRequest, type SavedMoneyAction } from './savedMoneyAction';
import { useSession } from './session';

interface MoneyActionState {
  /** Null until this user's saved action has been looked for; nothing may start before that. */
  userId: string | null;
  /** There is at most one at a time. */
  run: MoneyActionRun | null;
  phase: Phase;
  /** The user closed the sheet while the outcome was still open. */
  isPutOff: boolean;
}

const IDLE = { run: null, phase: { name: 'finished' }, isPutOff: false } as const;

export const useMoneyActionStore = create<MoneyActionState>(() => ({ userId: null, ...IDLE }));
const { getState, setState } = useMoneyActionStore;

function open(userId: string, action: SavedMoneyAction, onRecord?: RecordListener): MoneyActionRun {
  const run: MoneyActionRun = new MoneyActionRun(userId, action, onPhase, onRecord);
  function onPhase(phase: Phase): void {
    if (getState().run !== run) return;
    const hasNews = phase.name !== 'checking' && phase.name !== 'unknown';
    setState(phase.name === 'finished' ? IDLE : { phase, ...(hasNews && { isPutOff: false }) });
  }
  setState({ userId, run, isPutOff: false });
  return run;
}

/** Finds out what became of the action that was under way when the app last closed. */
export async function resumeMoneyAction(userId: string): Promise<void> {
  const sessionId = useSession.getState().session?.id;
  const action = await savedMoneyAction.load(userId);
  if (getState().userId || useSession.getState().session?.id !== sessionId) return;
  if (action) await open(userId, action).lookUp();
  else setState({ userId });
}

/** Starts nothing while another action is open, which also absorbs a double tap. */
export function startMoneyAction(request: MoneyRequest, onRecord?: RecordListener): void {
  const { userId, run } = getState();
  if (run) showMoneyAction();
  else if (userId)
    void open(userId, { ...request, idempotencyKey: randomUUID() }, onRecord).confirm();
}

/** After a definite refusal: the same request under a new key. */
export function retryRefusedAction(): void {
  const { run, phase } = getState();
  if (!run || phase.name !== 'refused') return;
  setState(IDLE);
  startMoneyAction(run.action, run.onRecord);
}

/** Sends again, or asks again, under the same key. */
export function retryUnknownAction(): void {
  const { run, phase } = getState();
  if (phase.name === 'unknown') void run?.repeat();
}

/** For a call that the server has not seen: the prompt again, under the same key. */
export function confirmUnseenAction(): void {
  const { run, phase } = getState();
  if (phase.name === 'unseen') void run?.confirm();
}

export function showMoneyAction(): void {
  setState({ isPutOff: false });
  retryUnknownAction();
}

/** Someone who walks away must not be charged by a later reconnect. */
export function putOffMoneyAction(): void {
  getState().run?.forgetConfirmation();
  setState({ isPutOff: true });
}

onlineManager.subscribe((isOnline) => {
  if (isOnline) retryUnknownAction();
});

useSession.subscribe(({ session }) => {
  if (session) return;
  getState().run?.abandon();
  setState({ userId: null, ...IDLE });
});
