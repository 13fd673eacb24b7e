import type { ScreenTable } from '@/app/screenTable';
import { PermissionsScreen } from './PermissionsScreen';

export type SettingsParams = { Permissions: undefined };

export const settingsScreens: ScreenTable<SettingsParams> = {
  Permissions: { component: PermissionsScreen, path: 'permissions' },
};
