import type { ScreenTable } from '@/app/screenTable';

export type AuthMethodParams = {
  AuthMethods: undefined;
};

export const authMethodScreens: Partial<ScreenTable<AuthMethodParams>> = {};
