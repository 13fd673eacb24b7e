import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldNote, Text } from '@/components';
import { sizes } from '@/theme';

export interface PadNoteProps {
  error?: string | null;
  hint?: string | null;
  busy?: boolean;
}

/** Keeps room for two lines, so that an error does not move the keys under a finger. */
export function PadNote({ error, hint, busy }: PadNoteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      {error && !busy ? (
        <FieldNote center error={error} />
      ) : (
        <Text color="secondary" center>
          {busy ? t('authMethods.prompt.checking') : hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.touch, justifyContent: 'center' },
});
