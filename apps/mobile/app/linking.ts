import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { stackScreens, type StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    // A linked screen opens above the tabs, so that Back leads Home.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: {
          Home: '',
          History: 'history',
          PayQr: 'pay',
          Nearby: 'nearby',
          Settings: 'settings',
        },
      },
      ...Object.fromEntries(
        stackScreens.flatMap(([name, { path }]) => (path === undefined ? [] : [[name, path]])),
      ),
    },
  },
};
