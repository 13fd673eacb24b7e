import { MERCHANT_CODE_LENGTH, readMerchantCode, typedDigits } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '@/components';

interface MerchantCodeSheetProps {
  onShop: (merchantCode: string) => void;
  onClose: () => void;
}

export function MerchantCodeSheet({ onShop, onClose }: MerchantCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const merchantCode = readMerchantCode(typed);
  const isFull = (typedDigits(typed)?.length ?? 0) >= MERCHANT_CODE_LENGTH;

  function submit(): void {
    if (merchantCode) onShop(merchantCode);
    else setTried(true);
  }

  return (
    <Sheet open title={t('pay.code.open')} onClose={onClose}>
      <TextField
        label={t('pay.code.label')}
        hint={t('pay.code.hint')}
        error={!merchantCode && (hasTried || isFull) ? t('pay.code.wrong') : null}
        placeholder="0000-0000"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setTried(false);
        }}
        onSubmitEditing={submit}
      />
      <Button label={t('common.next')} onPress={submit} />
    </Sheet>
  );
}
