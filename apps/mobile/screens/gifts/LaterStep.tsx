import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';

interface LaterStepProps {
  title?: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A page after the first. The phone's own Back goes one page back, as the arrow does. */
export function LaterStep({ title, onBack, footer, children }: LaterStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (['GO_BACK', 'POP', 'RESET'].includes(action.type)) onBack();
    else navigation.dispatch(action);
  });

  return (
    <Screen title={title ?? t('gifts.title')} onBack={onBack} footer={footer}>
      {children}
    </Screen>
  );
}
