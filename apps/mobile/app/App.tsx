import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnection } from '@/api/connection';
import { queryClient } from '@/api/queryClient';
import { restoreLanguage } from '@/stores/language';
import { restoreSession } from '@/stores/session';
import { linking } from './linking';
import { navigationRef } from './navigation';
import { RootNavigator } from './RootNavigator';

export function App(): ReactNode {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    watchConnection();
    void Promise.all([restoreLanguage(), restoreSession()]).then(() => setReady(true));
  }, []);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer ref={navigationRef} linking={linking}>
            <RootNavigator />
          </NavigationContainer>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
