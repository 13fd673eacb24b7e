import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useMe } from '@/api/me';
import { Button, QueryView, Screen } from '@/components';
import { useSession } from '@/stores/session';
import { NewDeviceStep } from './NewDeviceStep';
import { PhoneSignIn } from './PhoneSignIn';
import { ProfileStep } from './ProfileStep';
import { SetAuthMethod } from './SetAuthMethod';

/** The server names the next step, so a sign-up that was interrupted goes on where it stopped. */
export function SignInFlow(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSession((state) => state.session !== null);
  const query = useMe();
  if (!isSignedIn) return <PhoneSignIn />;

  const me = query.data;
  const wayOut = (
    <Button compact variant="quiet" label={t('signIn.otherNumber')} onPress={signOut} />
  );
  switch (me?.step) {
    case 'profile':
      return <ProfileStep headerRight={wayOut} />;
    case 'password':
    case 'ready':
      return <SetAuthMethod me={me} headerRight={wayOut} />;
    case 'enrolDevice':
      return <NewDeviceStep me={me} headerRight={wayOut} />;
    case undefined:
      return (
        <Screen headerRight={wayOut}>
          <QueryView query={query}>{() => null}</QueryView>
        </Screen>
      );
  }
}
