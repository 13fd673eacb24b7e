import { MIN_PATTERN_NODES } from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components';
import { PatternPad } from '@/screens/confirmation/PatternPad';
import { useEnteredTwice } from './useEnteredTwice';

interface NewPatternSheetProps {
  onChosen: (pattern: string) => void;
  onClose: () => void;
}

export function NewPatternSheet({ onChosen, onClose }: NewPatternSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isRepeating, isMismatch, enter } = useEnteredTwice(onChosen);
  return (
    <Sheet
      open
      title={t(isRepeating ? 'authMethods.pattern.repeat' : 'authMethods.pattern.choose')}
      onClose={onClose}
    >
      <PatternPad
        hint={t('authMethods.pattern.note', { least: MIN_PATTERN_NODES })}
        error={isMismatch ? t('authMethods.pattern.mismatch') : null}
        onComplete={enter}
      />
    </Sheet>
  );
}
