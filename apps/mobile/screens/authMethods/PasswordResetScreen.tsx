import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import type { ScreenProps } from '@/app/routes';
import { PasswordReset } from '@/screens/signIn/PasswordReset';

export function PasswordResetScreen({ navigation }: ScreenProps<'PasswordReset'>): ReactNode {
  const { data: me } = useMe();
  return me && <PasswordReset me={me} onLeave={() => navigation.goBack()} />;
}
