import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '@/api/history';
import { useMe } from '@/api/me';
import { Button, ChoiceGroup, ChoiceRow, Sheet } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { monthsBetween } from './months';

interface MonthPickerProps {
  month: string | undefined;
  onChange: (month: string | undefined) => void;
}

function useMonthName(): (month: string | undefined) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (month) => (month ? format.month(month) : t('history.allMonths'));
}

function MonthChoices({ month, onChange }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useMonthName();
  const { data: me } = useMe();
  const { data: history, dataUpdatedAt } = useHistory();

  // The newest row counts too, since the phone's clock may be behind the server's.
  const times = [me?.createdAt, history?.pages[0]?.items[0]?.createdAt, dataUpdatedAt].flatMap(
    (time) => (time ? [new Date(time).getTime()] : []),
  );
  const months =
    times.length > 0
      ? monthsBetween(new Date(Math.min(...times)), new Date(Math.max(...times)))
      : [];

  return (
    <ChoiceGroup label={t('history.month')}>
      {[undefined, ...months].map((choice) => (
        <ChoiceRow
          key={choice ?? 'all'}
          title={nameOf(choice)}
          selected={choice === month}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChoiceGroup>
  );
}

export function MonthPicker({ month, onChange }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const name = useMonthName()(month);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Button
        variant="quiet"
        compact
        icon="calendar-outline"
        label={name}
        accessibilityLabel={`${t('history.month')}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={t('history.month')}>
        <MonthChoices
          month={month}
          onChange={(choice) => {
            setOpen(false);
            onChange(choice);
          }}
        />
      </Sheet>
    </>
  );
}
