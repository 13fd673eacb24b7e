import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components';
import type { PermissionState } from '@/services/permissions';

const ALLOW_LABELS = {
  askable: 'pay.camera.allow',
  blocked: 'common.openSettings',
  unavailable: 'common.retry',
} as const;

interface CameraNeededProps {
  state: Exclude<PermissionState, 'granted'>;
  onAllow: () => void;
  onType: () => void;
}

export function CameraNeeded({ state, onAllow, onType }: CameraNeededProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('pay.title')}>
      <EmptyState
        icon="camera-outline"
        title={t('pay.camera.title')}
        body={t(`pay.camera.${state}`)}
      />
      <Button label={t(ALLOW_LABELS[state])} onPress={onAllow} />
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={t('pay.code.open')}
        onPress={onType}
      />
    </Screen>
  );
}
