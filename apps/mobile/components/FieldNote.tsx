import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

interface FieldNoteProps {
  error?: string | null;
  hint?: string | null;
  center?: boolean;
}

/** The line under an input: its error, or else its hint. */
export function FieldNote({ error, hint, center }: FieldNoteProps): ReactNode {
  useAnnouncement(error);
  if (error)
    return (
      <Text key="error" role="alert" variant="label" color="redText" center={center}>
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="secondary" center={center}>
      {hint}
    </Text>
  ) : null;
}
