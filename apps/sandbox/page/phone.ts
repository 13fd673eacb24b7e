import type { Language } from '@voucher/core';
import type { Tokens } from '@voucher/core/api';
import { useState } from 'react';
import { signedInStorage } from '../src/app-storage';

/** The app in its frame. It shares this page's origin, and so its storage. */
export interface Phone {
  path: string;
  /** Changes each time that the app is started afresh. */
  launch: number;
  open(path: string): void;
  signIn(device: { tokens: Tokens; deviceSecret: string }): void;
  setLanguage(language: Language): void;
}

export function usePhone(): Phone {
  const [screen, setScreen] = useState({ path: '/', launch: 0 });
  const open = (path: string): void => setScreen(({ launch }) => ({ path, launch: launch + 1 }));

  function restartWith(entries: Record<string, string>): void {
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
    open('/');
  }

  return {
    ...screen,
    open,
    signIn: (device) => restartWith(signedInStorage(device)),
    setLanguage: (language) =>
      restartWith({ preferences: JSON.stringify({ state: { language }, version: 0 }) }),
  };
}
