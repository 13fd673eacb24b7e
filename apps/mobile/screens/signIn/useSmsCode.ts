import { useMutation } from '@tanstack/react-query';
import { SECOND_MS } from '@voucher/core';
import { call } from '@/api/client';
import { useLanguage } from '@/stores/language';

export interface SmsCode {
  request(phone: string, onSent?: () => void): void;
  isRequesting: boolean;
  error: Error | null;
  /** In epoch milliseconds; undefined until a code is on its way. */
  expiresAt: number | undefined;
}

export function useSmsCode(): SmsCode {
  const language = useLanguage();
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: async (phone: string) => {
      const { expiresInSeconds } = await call('POST /auth/otp/request', {
        body: { phone, language },
      });
      return Date.now() + expiresInSeconds * SECOND_MS;
    },
  });
  return {
    request: (phone, onSent) => {
      if (!isPending) mutate(phone, { onSuccess: onSent });
    },
    isRequesting: isPending,
    error,
    expiresAt: data,
  };
}
