import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { authMethodScreens, type AuthMethodParams } from '@/screens/authMethods/routes';
import { bankAccountScreens, type BankAccountParams } from '@/screens/bankAccounts/routes';
import { cardScreens, type CardParams } from '@/screens/cards/routes';
import { giftScreens, type GiftParams } from '@/screens/gifts/routes';
import { mallScreens, type MallParams } from '@/screens/malls/routes';
import { merchantScreens, type MerchantParams } from '@/screens/merchant/routes';
import { notificationScreens, type NotificationParams } from '@/screens/notifications/routes';
import { payScreens, type PayParams } from '@/screens/pay/routes';
import { settingsScreens, type SettingsParams } from '@/screens/settings/routes';
import { topUpScreens, type TopUpParams } from '@/screens/topUps/routes';
import type { ScreenEntry } from './screenTable';

export type TabParams = {
  History: undefined;
  PayQr: undefined;
  Home: undefined;
  Nearby: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthMethodParams &
  BankAccountParams &
  CardParams &
  GiftParams &
  MallParams &
  MerchantParams &
  NotificationParams &
  PayParams &
  SettingsParams &
  TopUpParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export const stackScreens = Object.entries({
  ...authMethodScreens,
  ...bankAccountScreens,
  ...cardScreens,
  ...giftScreens,
  ...mallScreens,
  ...merchantScreens,
  ...notificationScreens,
  ...payScreens,
  ...settingsScreens,
  ...topUpScreens,
}) as [keyof StackParams, ScreenEntry][];
