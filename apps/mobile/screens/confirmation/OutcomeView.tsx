import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconTile, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Summary } from '@/stores/authPrompt';
import { space } from '@/theme';
import type { Outcome } from './outcomeOf';

export function OutcomeView({
  outcome,
  summary,
}: {
  outcome: Outcome;
  summary: Summary;
}): ReactElement {
  const { tone, icon, title, body, buttons, hidesSummary } = outcome;
  const format = useFormat();
  const isNarrow = useIsNarrowScreen();
  useAnnouncement(`${title}. ${body}`);

  return (
    <>
      <View aria-live="polite" style={styles.message}>
        <IconTile name={icon} tone={tone} size={isNarrow ? 40 : 56} round />
        <Text variant="heading" heading={2} center>
          {title}
        </Text>
        <Text color="secondary" center>
          {body}
        </Text>
      </View>
      {!hidesSummary && (
        <Card style={styles.summary}>
          <Text variant="label" color="secondary" center>
            {summary.title}
          </Text>
          {summary.amount !== undefined && (
            <Text variant="heading" center>
              {format.won(summary.amount)}
            </Text>
          )}
        </Card>
      )}
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button key={button.label} {...button} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.sm },
  summary: { gap: space.xs },
  buttons: { gap: space.sm },
});
