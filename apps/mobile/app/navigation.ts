import { StackActions, createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams, TabParams } from './routes';

/** For code that is not inside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes every screen above the tabs, and shows one of them. */
export function goToTab(screen: keyof TabParams): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}
