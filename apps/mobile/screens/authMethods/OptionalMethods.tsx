import { useQuery } from '@tanstack/react-query';
import { MIN_PATTERN_NODES, type AuthMethod } from '@voucher/core';
import type { Confirmation, Me } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMe } from '@/api/authMethods';
import { call } from '@/api/client';
import { Banner, Card, Divider, ListRow, SwitchRow, Text, showToast } from '@/components';
import { errorText } from '@/locales/errorText';
import { biometrics } from '@/services/biometrics';
import { askConfirmation } from '@/stores/authPrompt';
import { useSession } from '@/stores/session';
import { NewPatternSheet } from './NewPatternSheet';

interface OptionalMethodsProps {
  methods: AuthMethod[];
  /** At sign-up, the password that was just chosen confirms the change without a prompt. */
  password?: string;
}

interface Change {
  method: 'pattern' | 'biometric';
  /** Null turns the method off. */
  secret: string | null;
}

export function OptionalMethods({ methods, password }: OptionalMethodsProps): ReactElement {
  const { t } = useTranslation();
  const deviceSecret = useSession((state) => state.deviceSecret);
  const [isDrawing, setDrawing] = useState(false);
  const { data: sensor } = useQuery({
    queryKey: ['biometricKind'],
    queryFn: biometrics.kind,
    networkMode: 'always',
  });
  const hasBiometric = methods.includes('biometric');

  const change = useChangeMe(async ({ method, secret }: Change) => {
    const send = (auth: Confirmation): Promise<Me> =>
      method === 'pattern'
        ? call('PUT /me/pattern', { body: { pattern: secret, auth } })
        : call('PUT /me/biometric', { body: { credential: secret, auth } });
    const me = await (password
      ? send({ method: 'password', credential: password, deviceSecret })
      : askConfirmation(
          { title: t(`authMethods.${method}.${secret ? 'turnOn' : 'turnOff'}`) },
          send,
        ));

    if (me) showToast(t(`authMethods.${method}.${secret ? 'turnedOn' : 'turnedOff'}`));
    if (me && !me.authMethods.includes('biometric')) await biometrics.forget();
    return me;
  });

  async function turnOnBiometrics(): Promise<void> {
    const secret = await biometrics.enrol(t('authMethods.biometric.turnOn'));
    if (secret) change.mutate({ method: 'biometric', secret });
  }

  const biometricRow = {
    icon: 'finger-print',
    title: t('authMethods.biometric.name'),
    subtitle: t(`authMethods.biometric.${sensor ?? 'unavailable'}`),
  } as const;

  return (
    <>
      {change.error && <Banner tone="danger" body={errorText(t, change.error)} />}
      <Card flush>
        <SwitchRow
          icon="apps-outline"
          title={t('authMethods.pattern.name')}
          subtitle={t('authMethods.pattern.note', { least: MIN_PATTERN_NODES })}
          value={methods.includes('pattern')}
          disabled={change.isPending}
          onChange={(isOn) =>
            isOn ? setDrawing(true) : change.mutate({ method: 'pattern', secret: null })
          }
        />
        <Divider />
        {sensor || hasBiometric ? (
          <SwitchRow
            {...biometricRow}
            value={hasBiometric}
            disabled={change.isPending}
            onChange={(isOn) =>
              isOn ? turnOnBiometrics() : change.mutate({ method: 'biometric', secret: null })
            }
          />
        ) : (
          <ListRow {...biometricRow} tone="neutral" />
        )}
      </Card>
      <Text variant="caption" color="secondary">
        {t('authMethods.thisPhoneOnly')}
      </Text>
      {isDrawing && (
        <NewPatternSheet
          onClose={() => setDrawing(false)}
          onChosen={(secret) => {
            setDrawing(false);
            change.mutate({ method: 'pattern', secret });
          }}
        />
      )}
    </>
  );
}
