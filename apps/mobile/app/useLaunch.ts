import { useLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/api/connection';
import { crashReports } from '@/services/crashReports';
import { applyLanguage } from '@/stores/language';
import { usePreferences } from '@/stores/preferences';
import { restoreSession } from '@/stores/session';
import { loadFonts } from '@/theme/fonts';

async function launch(): Promise<void> {
  watchConnection();
  // The system font will do, and money must stay within reach without ours.
  await Promise.all([
    usePreferences.persist.rehydrate(),
    restoreSession(),
    loadFonts().catch(crashReports.report),
  ]);
  await applyLanguage();
}

/** Whether the first screen can be drawn. Nothing here waits for the server. */
export function useLaunch(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    void launch()
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .finally(hide);
  }, []);

  // Android changes its language without restarting the app.
  const locales = useLocales();
  useEffect(() => {
    if (outcome) void applyLanguage();
  }, [locales, outcome]);

  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}
