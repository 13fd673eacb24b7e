import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { queryClient } from '@/api/queryClient';
import { ToastHost } from '@/components';
import { i18n } from '@/locales';
import { colors, column } from '@/theme';
import { CrashBoundary } from './CrashBoundary';
import { linking } from './linking';
import { navigationRef } from './navigation';
import { RootNavigator } from './RootNavigator';
import { useLaunch } from './useLaunch';

void preventAutoHideAsync();
// A phone's default. Without it, a browser still draws a tab that was left, and the Tab key enters it.
if (Platform.OS === 'web') enableScreens();

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function LaunchedApp(): ReactNode {
  const { t } = useTranslation();
  if (!useLaunch()) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <View role="main" style={column}>
            <I18nextProvider i18n={i18n}>
              <CrashBoundary>
                <LaunchedApp />
              </CrashBoundary>
              <ToastHost />
            </I18nextProvider>
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
