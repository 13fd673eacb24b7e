import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Sheet } from '@/components';
import { useLaunchCheck } from '@/hooks/useDeviceTrust';
import { useMoneyActionStatus } from '@/hooks/useMoneyAction';
import { useAuthPrompt } from '@/stores/authPrompt';
import { resumeMoneyAction, useMoneyActionStore } from '@/stores/moneyAction';
import { useSession } from '@/stores/session';
import { AuthPrompt } from './AuthPrompt';
import { outcomeOf } from './outcomeOf';
import { OutcomeView } from './OutcomeView';

/** The app-wide sheet: the auth prompt, and then whatever became of a money action. */
export function AuthPromptHost(): ReactNode {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const prompt = useAuthPrompt();
  const { run, phase, isPutOff } = useMoneyActionStore();
  const { obstacle } = useMoneyActionStatus();
  useLaunchCheck();

  const sessionId = useSession(({ session, isOnboarding }) =>
    isOnboarding ? undefined : session?.id,
  );
  const userId = me?.step === 'ready' ? me.id : undefined;
  useEffect(() => {
    if (sessionId && userId) void resumeMoneyAction(userId);
  }, [sessionId, userId]);

  if (prompt)
    return (
      <Sheet
        open
        hideTitle
        title={prompt.summary.title}
        onClose={prompt.isSending ? undefined : prompt.cancel}
      >
        <AuthPrompt {...prompt} />
      </Sheet>
    );

  const outcome = run && !isPutOff && outcomeOf(t, run, phase, obstacle && t(obstacle));
  return (
    outcome && (
      <Sheet open hideTitle title={outcome.title} onClose={outcome.onClose}>
        <OutcomeView outcome={outcome} summary={run.action.summary} />
      </Sheet>
    )
  );
}
