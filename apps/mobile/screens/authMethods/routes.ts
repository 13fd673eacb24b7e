import type { ScreenTable } from '@/app/screenTable';
import { AuthMethodsScreen } from './AuthMethodsScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { PasswordResetScreen } from './PasswordResetScreen';

export type AuthMethodParams = {
  AuthMethods: undefined;
  ChangePassword: undefined;
  PasswordReset: undefined;
};

export const authMethodScreens: ScreenTable<AuthMethodParams> = {
  AuthMethods: { component: AuthMethodsScreen, path: 'auth-methods' },
  ChangePassword: { component: ChangePasswordScreen, path: 'change-password' },
  PasswordReset: { component: PasswordResetScreen, path: 'reset-password' },
};
