import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export interface ScreenEntry {
  /** Gets `route` and `navigation`: type its props with `ScreenProps<'Name'>`. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- naming the props here would make the param types circular
  component: ComponentType<any>;
  /** The deep link and web address, as in `payments/:id`. Without one, no link opens the screen. */
  path?: string;
  /** Blocked when the device fails the launch check. */
  money?: true;
  /** For a screen that takes long to draw: this answers the tap, and the screen follows. */
  title?: ParseKeys;
  options?: NativeStackNavigationOptions;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
