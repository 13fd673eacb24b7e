import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { errorText } from '@/locales/errorText';
import { space, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  body,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={[styles.state, isNarrow && styles.narrow]}>
      {!isNarrow && <IconTile name={icon} tone={tone} size={64} round />}
      <View style={styles.texts}>
        <Text variant="title" center>
          {title}
        </Text>
        {body ? (
          <Text color="secondary" center>
            {body}
          </Text>
        ) : null}
      </View>
      {action && <Button compact {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      body={errorText(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  narrow: { paddingVertical: space.lg, paddingHorizontal: space.xs },
  texts: { alignSelf: 'stretch', gap: space.xs },
});
