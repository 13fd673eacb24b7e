import type { RouteReply } from '@voucher/core/api';
import { useSyncExternalStore } from 'react';

type Session = RouteReply<'POST /operator/session'>;

// In sessionStorage, so that closing the tab on a shared computer signs the operator out.
const STORAGE_KEY = 'operatorSession';

let current = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as Session | null;
const listeners = new Set<() => void>();

export function getSession(): Session | null {
  return current;
}

export function setSession(session: Session | null): void {
  current = session;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  for (const listener of listeners) listener();
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSession(): Session | null {
  return useSyncExternalStore(onSessionChange, getSession);
}
