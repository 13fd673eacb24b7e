import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before going back loses typed text. Leaving forwards, after a save, is not held up. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP' || action.type === 'RESET')
      setLeaving(action);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmSheet
      open={leaving !== null}
      title={t('common.leave.title')}
      body={t('common.leave.body')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.stay')}
      danger
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
