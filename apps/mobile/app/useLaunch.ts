import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/api/connection';
import { crashReports } from '@/services/crashReports';
import { restoreLanguage } from '@/stores/language';
import { restoreSession } from '@/stores/session';
import { loadFonts } from '@/theme/fonts';

async function launch(): Promise<void> {
  watchConnection();
  // The system font will do, and money must stay within reach without ours.
  await Promise.all([restoreLanguage(), restoreSession(), loadFonts().catch(crashReports.report)]);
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

  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}
