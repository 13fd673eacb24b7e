import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/api/me';
import { navigationRef } from '@/app/navigation';
import { Button, IconTile, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { errorText } from '@/locales/errorText';
import { biometrics } from '@/services/biometrics';
import { haptics } from '@/services/haptics';
import type { Prompt } from '@/stores/authPrompt';
import { sizes, space } from '@/theme';
import { ButtonRow } from './ButtonRow';
import { LockNotice } from './LockNotice';
import { PasswordPad } from './PasswordPad';
import { PatternPad } from './PatternPad';
import { useTries } from './useTries';

/** Any larger, and the summary pushes the last keys off a small screen. */
const SUMMARY_GROWTH = 1.5;

export function AuthPrompt({ summary, isSending, refusal, submit, cancel }: Prompt): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShortScreen();
  const { lockedUntil, warning } = useTries();
  const methods = useMe().data?.authMethods ?? [];
  const hasBiometric = methods.includes('biometric');
  const hasPattern = methods.includes('pattern');
  const [wantsPattern, setWantsPattern] = useState(!hasBiometric);
  const showsPattern = hasPattern && wantsPattern;

  async function confirmByBiometrics(): Promise<void> {
    const figure = summary.amount === undefined ? '' : format.won(summary.amount);
    const credential = await biometrics.credential(`${summary.title} ${figure}`.trim());
    if (credential) await submit('biometric', credential);
  }

  const onOpen = useEffectEvent(() => {
    if (hasBiometric && !lockedUntil && !refusal) void confirmByBiometrics();
  });
  useEffect(() => onOpen(), []);
  useEffect(() => {
    if (refusal) haptics.error();
  }, [refusal]);

  function resetPassword(): void {
    cancel();
    navigationRef.navigate('PasswordReset');
  }

  // A lock has its own notice, and its refusal is stale once the lock is over.
  const error = refusal && refusal.code !== 'AUTH_LOCKED' ? errorText(t, refusal) : null;
  const hint =
    warning ??
    t(showsPattern ? 'authMethods.prompt.drawPattern' : 'authMethods.prompt.enterPassword');
  const note = { error, hint, busy: isSending };

  return (
    <>
      <View style={styles.summary}>
        {!isShort && <IconTile name="shield-checkmark-outline" size={48} round />}
        <Text
          variant="title"
          heading={2}
          center
          maxFontSizeMultiplier={SUMMARY_GROWTH}
          style={styles.title}
        >
          {summary.title}
        </Text>
        {summary.amount !== undefined && (
          <Text variant="figure" center>
            {format.won(summary.amount)}
          </Text>
        )}
        {summary.detail ? (
          <Text color="secondary" center maxFontSizeMultiplier={SUMMARY_GROWTH}>
            {summary.detail}
          </Text>
        ) : null}
      </View>
      <View>
        {lockedUntil ? (
          <LockNotice lockedUntil={lockedUntil} />
        ) : showsPattern ? (
          <PatternPad {...note} onComplete={(pattern) => submit('pattern', pattern)} />
        ) : (
          <PasswordPad
            {...note}
            onComplete={(password) => submit('password', password)}
            extraKey={
              hasBiometric
                ? {
                    label: t('authMethods.prompt.useBiometric'),
                    icon: 'finger-print',
                    onPress: confirmByBiometrics,
                  }
                : undefined
            }
          />
        )}
        <ButtonRow>
          {hasPattern && !lockedUntil && (
            <Button
              compact
              variant="quiet"
              disabled={isSending}
              label={t(
                showsPattern ? 'authMethods.prompt.usePassword' : 'authMethods.prompt.usePattern',
              )}
              onPress={() => setWantsPattern(!showsPattern)}
            />
          )}
          {!showsPattern && (
            <Button
              compact
              variant="quiet"
              disabled={isSending}
              label={t('authMethods.prompt.forgot')}
              onPress={resetPassword}
            />
          )}
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.xs },
  title: { paddingHorizontal: sizes.touch - space.sm },
});
