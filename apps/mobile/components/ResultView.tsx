import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { sharing } from '@/services/sharing';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Card, Divider } from './Card';
import { DetailRows, Reference, presentRows, type DetailRowList } from './DetailRows';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Text } from './Text';
import { showToast } from './toast';

const MARKS: Record<Tone, IconName> = {
  success: 'checkmark',
  warning: 'hourglass-outline',
  danger: 'close',
  info: 'paper-plane',
  neutral: 'arrow-undo',
};

interface ResultViewProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  /** Who or what, in large type above the amount: the shop's name. */
  subject?: string;
  amount?: number;
  body?: string;
  rows?: DetailRowList;
  reference?: string;
  /** Offers the result as text to share. */
  share?: boolean;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

/** A whole screen, large enough to be read from across a stall. */
export function ResultView({
  tone,
  icon = MARKS[tone],
  title,
  subject,
  amount,
  body,
  rows = [],
  reference,
  share,
  action,
  secondaryAction,
  children,
}: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShortScreen();
  const { fill, tint, text } = tones[tone];
  const figure = amount === undefined ? undefined : format.won(amount);
  const details = presentRows(rows);
  const summary = [title, subject, figure, body].filter(Boolean).join('\n');
  useAnnouncement(summary);

  const shareResult = async (): Promise<void> => {
    const lines = [...details, { label: t('common.reference'), value: reference }]
      .filter(({ value }) => typeof value === 'string')
      .map(({ label, value }) => `${label}: ${value}`);
    const outcome = await sharing.text([summary, ...lines].join('\n'));
    if (outcome === 'copied') showToast(t('common.copied'));
  };

  const secondary = secondaryAction && <Button variant="quiet" {...secondaryAction} />;
  return (
    <Screen
      onBack={null}
      headerRight={
        share && <IconButton icon="share-outline" label={t('common.share')} onPress={shareResult} />
      }
      footer={
        <>
          <Button {...action} />
          {!isShort && secondary}
        </>
      }
    >
      <View style={styles.top}>
        <View style={[styles.halo, isShort && styles.smallHalo, { backgroundColor: colors[tint] }]}>
          <View
            style={[styles.mark, isShort && styles.smallMark, { backgroundColor: colors[fill] }]}
          >
            <Icon name={icon} size={isShort ? 32 : 40} color="onBrand" />
          </View>
        </View>
        <Text variant="heading" color={text} heading={1} center>
          {title}
        </Text>
        {subject ? (
          <Text variant="heading" center>
            {subject}
          </Text>
        ) : null}
        {figure ? (
          <Text variant="giant" center>
            {figure}
          </Text>
        ) : null}
        {body ? (
          <Text color="secondary" center>
            {body}
          </Text>
        ) : null}
      </View>
      {children}
      {(details.length > 0 || reference !== undefined) && (
        <Card>
          <DetailRows rows={details} />
          {reference ? (
            <>
              <Divider />
              <Reference value={reference} />
            </>
          ) : null}
        </Card>
      )}
      {isShort && secondary}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingBottom: space.sm },
  halo: {
    alignSelf: 'center',
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.round,
  },
  smallHalo: { marginBottom: 0, padding: space.xs },
  smallMark: { width: 56, height: 56 },
  mark: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
