import type { AuthMethod } from '@voucher/core';
import type { Confirmation } from '@voucher/core/api';
import { create } from 'zustand';
import { isAuthRefusal, noteAuthRefusal } from '@/api/authMethods';
import type { RefusalError } from '@/api/errors';
import { useSession } from './session';

/** What the user is asked to confirm, already translated. */
export interface Summary {
  title: string;
  amount?: number;
  detail?: string;
}

export interface Prompt {
  summary: Summary;
  isSending: boolean;
  /** Why the last try was turned down. */
  refusal?: RefusalError;
  submit(method: AuthMethod, credential: string): Promise<void>;
  cancel(): void;
}

export const useAuthPrompt = create<Prompt | null>(() => null);

/**
 * Opens the auth prompt and gives each try to `send`, until the server accepts one.
 * Resolves to null if the user gives up, and rejects with any error that another try cannot mend.
 */
export function askConfirmation<Reply>(
  summary: Summary,
  send: (auth: Confirmation) => Promise<Reply>,
  earlierRefusal?: RefusalError,
): Promise<Reply | null> {
  if (useAuthPrompt.getState()) return Promise.resolve(null);

  return new Promise((resolve, reject) => {
    const isOpen = (): boolean => useAuthPrompt.getState()?.submit === submit;
    const close = (): void => {
      if (isOpen()) useAuthPrompt.setState(null, true);
    };

    function cancel(): void {
      close();
      resolve(null);
    }

    async function submit(method: AuthMethod, credential: string): Promise<void> {
      if (!isOpen() || useAuthPrompt.getState()?.isSending) return;
      useAuthPrompt.setState({ isSending: true, refusal: undefined });
      try {
        const { deviceSecret } = useSession.getState();
        resolve(await send({ method, credential, deviceSecret }));
      } catch (error) {
        if (isAuthRefusal(error) && isOpen()) {
          noteAuthRefusal(error);
          useAuthPrompt.setState({ isSending: false, refusal: error });
          return;
        }
        reject(error);
      }
      close();
    }

    if (earlierRefusal) noteAuthRefusal(earlierRefusal);
    useAuthPrompt.setState(
      { summary, isSending: false, refusal: earlierRefusal, submit, cancel },
      true,
    );
  });
}

useSession.subscribe(({ session }) => {
  if (!session) useAuthPrompt.getState()?.cancel();
});
