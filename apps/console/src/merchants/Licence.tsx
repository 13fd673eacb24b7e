import { useMutation } from '@tanstack/react-query';
import type { ReviewedMerchant } from '@voucher/core/api';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchFile, saveFile } from '../api/client';
import { Button, ErrorText, Notice, Row } from '../kit';

/** A photo is shown on request. A PDF can hold scripts, so it is saved, never opened in this page. */
export function Licence({ merchant }: { merchant: ReviewedMerchant }): ReactNode {
  const { t } = useTranslation();
  const { id, name, bizRegNo, licenceType } = merchant;
  const isPhoto = licenceType?.startsWith('image/');
  const opening = useMutation({
    mutationFn: async () => {
      const file = await fetchFile('GET /operator/merchants/:id/licence', { params: { id } });
      return isPhoto ? URL.createObjectURL(file) : void saveFile(file, `licence-${bizRegNo}.pdf`);
    },
  });
  const photoUrl = opening.data;
  useEffect(() => (photoUrl ? () => URL.revokeObjectURL(photoUrl) : undefined), [photoUrl]);

  if (!licenceType) return <Notice tone="warning">{t('merchants.noLicence')}</Notice>;
  if (photoUrl)
    return (
      <img
        src={photoUrl}
        alt={t('merchants.licenceOf', { name })}
        style={{ width: 'min(100%, 44rem)' }}
      />
    );
  return (
    <Row>
      <Button busy={opening.isPending} onClick={() => opening.mutate()}>
        {t(isPhoto ? 'merchants.showLicence' : 'merchants.downloadLicence')}
      </Button>
      <ErrorText error={opening.error} />
    </Row>
  );
}
