import type { ScreenTable } from '@/app/screenTable';

export type SettingsParams = {
  Permissions: undefined;
};

export const settingsScreens: Partial<ScreenTable<SettingsParams>> = {};
