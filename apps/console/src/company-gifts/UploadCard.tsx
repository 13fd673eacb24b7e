import { LIST_HEADERS, MAX_LIST_BYTES, type Language } from '@voucher/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { CallError, saveFile, upload } from '../api/client';
import { Button, Card, Field, Form, Select, type Typed } from '../kit';

const NEW_OCCASION = '';

interface Props {
  companyId: string;
  occasions: string[];
}

export function UploadCard({ companyId, occasions }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  // The latest occasion is the default, so that gifting the same people again takes a deliberate step.
  const [picked, setPicked] = useState<string>();
  const occasion = picked ?? occasions[0] ?? NEW_OCCASION;

  async function send(typed: Typed, data: FormData): Promise<void> {
    const file = data.get('file') as File;
    if (file.size > MAX_LIST_BYTES) throw new CallError('LIST_TOO_LARGE');
    const { id } = await upload('POST /operator/companies/:id/gift-lists', file, {
      params: { id: companyId },
      query: { occasion: occasion || typed('occasion') },
    });
    await navigate(`/companies/lists/${id}`);
  }

  function saveBlankList(): void {
    const header = LIST_HEADERS[i18n.language as Language].join();
    saveFile(new Blob([`\uFEFF${header}\r\n`]), `${t('companyGifts.blankListName')}.csv`);
  }

  return (
    <Card
      title={t('companyGifts.upload')}
      hint={t('companyGifts.uploadHint')}
      actions={<Button onClick={saveBlankList}>{t('companyGifts.blankList')}</Button>}
    >
      <Form submitLabel={t('companyGifts.preview')} onSubmit={send}>
        {occasions.length > 0 && (
          <Select
            label={t('companyGifts.occasion')}
            hint={t('companyGifts.occasionHint')}
            value={occasion}
            onChange={({ target }) => setPicked(target.value)}
          >
            {occasions.map((name) => (
              <option key={name}>{name}</option>
            ))}
            <option value={NEW_OCCASION}>{t('companyGifts.newOccasion')}</option>
          </Select>
        )}
        {occasion === NEW_OCCASION && (
          <Field
            label={t('companyGifts.occasionName')}
            hint={t('companyGifts.occasionNameHint')}
            name="occasion"
            required
          />
        )}
        <Field
          label={t('companyGifts.file')}
          hint={t('companyGifts.fileHint')}
          name="file"
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          required
        />
      </Form>
    </Card>
  );
}
