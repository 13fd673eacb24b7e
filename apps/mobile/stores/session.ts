import type { Tokens } from '@voucher/core/api';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { closeCache, openCache } from '@/api/queryClient';
import { secureStorage } from '@/services/secureStorage';
import { randomSecret } from '@/utils/randomSecret';

const SESSION_KEY = 'session';
const DEVICE_SECRET_KEY = 'deviceSecret';

export interface Session extends Tokens {
  /** Names one sign-in. It outlasts token rotation, and ties the cached data to its user. */
  id: string;
}

type EndReason = 'signedOut' | 'expired';

interface SessionState {
  session: Session | null;
  /** 64 hex digits, made at first launch. */
  deviceSecret: string;
  /** Keeps the sign-in flow up for its optional last steps, when the server is already content. */
  isOnboarding: boolean;
  endReason: EndReason | null;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  deviceSecret: '',
  isOnboarding: false,
  endReason: null,
}));

async function loadDeviceSecret(): Promise<string> {
  const saved = await secureStorage.get(DEVICE_SECRET_KEY);
  if (saved) return saved;
  const made = randomSecret();
  await secureStorage.set(DEVICE_SECRET_KEY, made);
  return made;
}

export async function restoreSession(): Promise<void> {
  const [deviceSecret, saved] = await Promise.all([
    loadDeviceSecret(),
    secureStorage.get(SESSION_KEY),
  ]);
  const session = saved ? (JSON.parse(saved) as Session) : null;
  await (session ? openCache(session.id) : closeCache());
  useSession.setState({ deviceSecret, session });
}

/** Uses these tokens from now on, also after a restart. */
export async function keepSession(session: Session): Promise<void> {
  useSession.setState({ session, endReason: null });
  await secureStorage.set(SESSION_KEY, JSON.stringify(session));
}

export async function startSession(tokens: Tokens): Promise<void> {
  const id = randomUUID();
  await openCache(id);
  await keepSession({ ...tokens, id });
}

/** Forgets the tokens and wipes the cached data. `signOut` also tells the server. */
export async function endSession(endReason: EndReason): Promise<void> {
  useSession.setState({ session: null, isOnboarding: false, endReason });
  await Promise.all([secureStorage.remove(SESSION_KEY), closeCache()]);
}

export function setOnboarding(isOnboarding: boolean): void {
  useSession.setState({ isOnboarding });
}
