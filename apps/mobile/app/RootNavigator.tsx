import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useMe } from '@/api/me';
import { AuthPromptHost } from '@/screens/confirmation/AuthPromptHost';
import { PushListener } from '@/screens/notifications/PushListener';
import { SignInFlow } from '@/screens/signIn/SignInFlow';
import { useSession } from '@/stores/session';
import { stackScreens, type StackParams } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';
import { useLanguageSync } from './useLanguageSync';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { data: me } = useMe();
  const mayEnter = useSession(({ session, isOnboarding }) => session !== null && !isOnboarding);
  const isReady = mayEnter && me?.step === 'ready';
  useLanguageSync();

  return (
    <>
      <Stack.Navigator
        // A link that arrives before sign-in opens after it.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
      >
        {isReady ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {stackScreens.map(([name, entry]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={entry.component}
                options={entry.options}
                layout={screenLayout(entry)}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInFlow} />
        )}
      </Stack.Navigator>
      <AuthPromptHost />
      {isReady && <PushListener />}
    </>
  );
}
