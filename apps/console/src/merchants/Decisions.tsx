import { KOREA_BOUNDS, fullAddress } from '@voucher/core';
import type { ReviewedMerchant } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmButton, Field, TextArea } from '../kit';

interface Props {
  merchant: ReviewedMerchant;
}

export function ApproveButton({ merchant }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      look="primary"
      label={t('merchants.approve')}
      title={t('merchants.approveTitle', { name: merchant.name })}
      onConfirm={(typed) =>
        call('POST /operator/merchants/:id/approve', {
          params: { id: merchant.id },
          body: { lat: Number(typed('lat')), lng: Number(typed('lng')) },
        })
      }
    >
      <p>{fullAddress(merchant)}</p>
      <p className="hint">
        {t(merchant.lat === null ? 'merchants.needsPosition' : 'merchants.hasPosition')}
      </p>
      {(['lat', 'lng'] as const).map((axis) => (
        <Field
          key={axis}
          label={t(`merchants.${axis}`)}
          name={axis}
          type="number"
          step="any"
          defaultValue={merchant[axis] ?? ''}
          required
          {...KOREA_BOUNDS[axis]}
        />
      ))}
    </ConfirmButton>
  );
}

/** The two decisions that need a reason. */
export function RefuseButton({
  merchant,
  decision,
}: Props & { decision: 'reject' | 'suspend' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      look="danger"
      label={t(`merchants.${decision}`)}
      title={t(`merchants.${decision}Title`, { name: merchant.name })}
      onConfirm={(typed) =>
        call(`POST /operator/merchants/:id/${decision}`, {
          params: { id: merchant.id },
          body: { reason: typed('reason') },
        })
      }
    >
      {decision === 'suspend' && <p>{t('merchants.suspendBody')}</p>}
      <TextArea
        label={t('common.reason')}
        hint={t('merchants.reasonHint')}
        name="reason"
        required
      />
    </ConfirmButton>
  );
}

export function RestoreButton({ merchant }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('merchants.restore')}
      title={t('merchants.restoreTitle', { name: merchant.name })}
      onConfirm={() =>
        call('POST /operator/merchants/:id/restore', { params: { id: merchant.id } })
      }
    />
  );
}
