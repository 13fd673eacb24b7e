import { MIN_PATTERN_NODES, isValidPattern } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';
import { haptics } from '@/services/haptics';
import { ButtonRow } from './ButtonRow';
import { PadNote, type PadNoteProps } from './PadNote';
import { PatternCanvas } from './PatternCanvas';

interface PatternPadProps extends PadNoteProps {
  /** Never gets a pattern that is too short, so a slip of the finger costs no try. */
  onComplete: (pattern: string) => void;
}

/** Drawn in one stroke, or tapped node by node with a screen reader, a keyboard or an unsteady hand. */
export function PatternPad({ onComplete, error, ...note }: PatternPadProps): ReactElement {
  const { t } = useTranslation();
  const [pattern, setPattern] = useState('');
  const [byTapping, setByTapping] = useState(false);
  const [isTooShort, setTooShort] = useState(false);

  function change(next: string): void {
    if (next) haptics.tap();
    setPattern(next);
  }

  function complete(entered: string): void {
    setPattern('');
    setTooShort(!isValidPattern(entered));
    if (isValidPattern(entered)) onComplete(entered);
  }

  return (
    <View>
      <PadNote
        {...note}
        error={isTooShort ? t('authMethods.pattern.tooShort', { least: MIN_PATTERN_NODES }) : error}
      />
      <PatternCanvas
        pattern={pattern}
        byTapping={byTapping}
        disabled={note.busy}
        onChange={change}
        onLift={complete}
      />
      {byTapping ? (
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            label={t('authMethods.pattern.clear')}
            disabled={!pattern}
            onPress={() => setPattern('')}
          />
          <Button
            compact
            label={t('common.confirm')}
            disabled={!pattern}
            onPress={() => complete(pattern)}
          />
        </ButtonRow>
      ) : (
        <Button
          compact
          variant="quiet"
          label={t('authMethods.pattern.tapInstead')}
          onPress={() => setByTapping(true)}
        />
      )}
    </View>
  );
}
