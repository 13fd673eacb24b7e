import type { IssuedKey, ManagedMall } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmButton, Field, Row } from '../kit';

export function AddressField({ mallUrl }: { mallUrl?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={t('malls.address')}
      hint={t('malls.addressHint')}
      name="mallUrl"
      type="url"
      defaultValue={mallUrl}
      required
    />
  );
}

interface Props {
  mall: ManagedMall;
  /** Called with a new key, or with none once the mall is gone. */
  onKey: (issued?: IssuedKey) => void;
}

export function MallActions({ mall: { id, name, mallUrl }, onKey }: Props): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  return (
    <Row>
      <ConfirmButton
        label={t('malls.move')}
        title={t('malls.moveTitle', { name })}
        confirmLabel={t('common.save')}
        onConfirm={(typed) =>
          call('PATCH /operator/malls/:id', { params, body: { mallUrl: typed('mallUrl') } })
        }
      >
        <AddressField mallUrl={mallUrl} />
      </ConfirmButton>
      <ConfirmButton
        label={t('malls.replaceKey')}
        title={t('malls.replaceKeyTitle', { name })}
        onConfirm={async () => onKey(await call('POST /operator/malls/:id/key', { params }))}
      >
        <p>{t('malls.replaceKeyBody')}</p>
      </ConfirmButton>
      <ConfirmButton
        look="danger"
        label={t('malls.remove')}
        title={t('malls.removeTitle', { name })}
        onConfirm={() => call('DELETE /operator/malls/:id', { params }).then(() => onKey())}
      >
        <p>{t('malls.removeBody')}</p>
      </ConfirmButton>
    </Row>
  );
}
