import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'time',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  body,
  action,
}: BannerProps): ReactElement {
  const { tint, text } = tones[tone];
  const isNarrow = useIsNarrowScreen();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, body].join(' ') : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: colors[tint] },
        tone === 'neutral' && styles.outlined,
      ]}
    >
      {!isNarrow && <Icon name={icon} color={text} />}
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        {body ? <Text color={text}>{body}</Text> : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={text} style={styles.link}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={text} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: radius.row },
  outlined: { borderWidth: 1, borderColor: colors.border },
  texts: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  link: { flexShrink: 1, textDecorationLine: 'underline' },
});
