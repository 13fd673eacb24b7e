import { useMutation } from '@tanstack/react-query';
import type { PaymentCard } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCard, switchCard } from '@/api/cards';
import { Banner, Button, Card, ConfirmSheet, Divider, SwitchRow, showToast } from '@/components';
import { errorText } from '@/locales/errorText';

/** The switch shows only what the server has confirmed: "off" has to mean that the card is stopped. */
export function CardControls({ card }: { card: PaymentCard }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const name = t('cards.name', { mask: card.maskedPan });
  const switching = useMutation({ mutationFn: (active: boolean) => switchCard(card.id, active) });
  const deleting = useMutation({
    mutationFn: () => deleteCard(card.id),
    onSuccess: () => showToast(t('cards.remove.done')),
  });
  const hasFailed = switching.isError && switching.variables !== card.active;

  return (
    <>
      <Card flush>
        <SwitchRow
          icon="card-outline"
          tone={card.active ? 'info' : 'neutral'}
          title={name}
          subtitle={t(card.active ? 'cards.on' : 'cards.off')}
          value={card.active}
          disabled={switching.isPending}
          onChange={switching.mutate}
        />
        <Divider />
        <Button
          variant="quiet"
          icon="trash-outline"
          label={t('common.delete')}
          accessibilityLabel={t('cards.remove.action', { name })}
          onPress={() => {
            deleting.reset();
            setAsking(true);
          }}
        />
      </Card>
      {hasFailed && (
        <Banner tone="danger" title={t('cards.notSwitched')} body={errorText(t, switching.error)} />
      )}
      <ConfirmSheet
        open={isAsking}
        danger
        title={t('cards.remove.title')}
        body={t('cards.remove.body', { name })}
        confirmLabel={t('common.delete')}
        busy={deleting.isPending}
        error={deleting.error && errorText(t, deleting.error)}
        onConfirm={() => deleting.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
