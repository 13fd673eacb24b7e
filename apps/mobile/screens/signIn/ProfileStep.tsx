import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '@/api/authMethods';
import { call } from '@/api/client';
import { Button, Card, ConfirmSheet, DetailRows } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/locales/errorText';
import { Step, type StepFrame } from './Step';
import { useIdentityFields, type Identity } from './useIdentityFields';

/** A slip here would cost the user their gifts and accounts, so it is read back before it is saved. */
export function ProfileStep(frame: StepFrame): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields, validate } = useIdentityFields();
  const [identity, setIdentity] = useState<Identity | null>(null);
  const save = useChangeMe((body: Identity) => call('PUT /me/profile', { body }));

  return (
    <Step
      {...frame}
      icon="person-outline"
      title={t('signIn.profile.title')}
      body={t('signIn.profile.body')}
      footer={<Button label={t('common.next')} onPress={() => setIdentity(validate())} />}
    >
      {fields}
      {identity && (
        <ConfirmSheet
          open
          title={t('signIn.profile.checkTitle')}
          body={t('signIn.profile.checkBody')}
          confirmLabel={t('signIn.profile.correct')}
          cancelLabel={t('signIn.profile.edit')}
          busy={save.isPending}
          error={save.error && errorText(t, save.error)}
          onConfirm={() => save.mutate(identity)}
          onClose={() => setIdentity(null)}
        >
          <Card>
            <DetailRows
              rows={[
                { label: t('signIn.profile.name'), value: identity.name, strong: true },
                {
                  label: t('signIn.profile.birthDate'),
                  value: format.date(identity.birthDate),
                  strong: true,
                },
              ]}
            />
          </Card>
        </ConfirmSheet>
      )}
    </Step>
  );
}
