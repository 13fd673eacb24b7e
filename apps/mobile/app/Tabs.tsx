import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { NearbyScreen } from '@/screens/nearby/NearbyScreen';
import { PayQrScreen } from '@/screens/pay/PayQrScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { TabParams } from './routes';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { useWarmUp } from './useWarmUp';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  useWarmUp();
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        layout={screenLayout({ title: 'history.title' })}
      />
      <Tab.Screen name="PayQr" component={PayQrScreen} layout={screenLayout({ money: true })} />
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
