import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldNote, Pills, Text } from '@/components';

interface ChoiceFieldProps {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  error: string | null;

  onChangeText: (value: string) => void;
}

export function ChoiceField({ error, onChangeText, ...pills }: ChoiceFieldProps): ReactElement {
  return (
    <View>
      <Text variant="label" color="secondary" aria-hidden>
        {pills.label}
      </Text>
      <Pills {...pills} onChange={onChangeText} />
      <FieldNote error={error} />
    </View>
  );
}
