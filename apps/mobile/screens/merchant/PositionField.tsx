import { isInKorea } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, FieldNote, Section } from '@/components';
import { location, type Position } from '@/services/location';
import { usePermission } from '@/services/usePermission';

interface PositionFieldProps {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

/** Taken only when asked for, since many apply from home. */
export function PositionField({ position, onChange }: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const permission = usePermission('location');
  const [state, setState] = useState<'locating' | 'unavailable' | 'abroad' | null>(null);

  const locate = async (): Promise<void> => {
    setState('locating');
    const here = (await permission.request()) === 'granted' ? await location.current() : null;
    if (!here || !isInKorea(here)) return setState(here ? 'abroad' : 'unavailable');
    setState(null);
    onChange(here);
  };

  return (
    <Section title={t('merchant.position.title')}>
      {position ? (
        <Banner
          tone="success"
          body={t('merchant.position.added')}
          action={{ label: t('merchant.position.remove'), onPress: () => onChange(null) }}
        />
      ) : (
        <Card>
          <FieldNote
            error={state && state !== 'locating' ? t(`merchant.position.${state}`) : null}
            hint={t('merchant.position.body')}
          />
          <Button
            variant="secondary"
            compact
            icon="locate-outline"
            label={t('merchant.position.use')}
            busy={state === 'locating'}
            onPress={locate}
          />
        </Card>
      )}
    </Section>
  );
}
