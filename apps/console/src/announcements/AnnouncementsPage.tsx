import { SECOND_MS } from '@voucher/core';
import type { Announcement } from '@voucher/core/api';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { usePages } from '../api/queries';
import {
  Badge,
  Card,
  ConfirmButton,
  Notice,
  Page,
  PagedTable,
  Select,
  TextArea,
  type Typed,
} from '../kit';
import { useFormat } from '../text/format';

export function AnnouncementsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const pages = usePages(
    'GET /operator/announcements',
    { query: {} },
    { refetchInterval: 2 * SECOND_MS },
  );
  return (
    <Page title={t('announcements.title')} hint={t('announcements.hint')} actions={<WriteButton />}>
      <Card>
        <PagedTable
          pages={pages}
          label={t('announcements.title')}
          emptyText={t('announcements.none')}
          rowKey={({ id }) => id}
          columns={[
            {
              header: t('announcements.sentAt'),
              cell: ({ createdAt }) => format.dateTime(createdAt),
            },
            {
              header: t('announcements.type'),
              cell: ({ type }) => t(`announcements.types.${type}`),
            },
            { header: t('announcements.bodyKo'), cell: ({ bodyKo }) => bodyKo, kind: 'prose' },
            { header: t('announcements.bodyEn'), cell: ({ bodyEn }) => bodyEn, kind: 'prose' },
            {
              header: t('announcements.recipients'),
              cell: ({ recipients }) => format.number(recipients),
              kind: 'figure',
            },
            {
              header: t('announcements.progress'),
              cell: ({ finishedAt }) => (
                <Badge tone={finishedAt ? 'success' : 'warning'}>
                  {t(finishedAt ? 'announcements.sent' : 'announcements.sending')}
                </Badge>
              ),
            },
          ]}
        />
      </Card>
    </Page>
  );
}

function WriteButton(): ReactNode {
  const { t } = useTranslation();
  // The same text keeps its id until it is known to be sent, so a retry cannot send it twice.
  const unconfirmed = useRef<{ text: string; id: string }>(undefined);

  async function send(typed: Typed): Promise<void> {
    const draft = {
      type: typed('type') as Announcement['type'],
      bodyKo: typed('bodyKo'),
      bodyEn: typed('bodyEn'),
    };
    const text = JSON.stringify(draft);
    if (unconfirmed.current?.text !== text) unconfirmed.current = { text, id: crypto.randomUUID() };
    await call('POST /operator/announcements', { body: { ...draft, id: unconfirmed.current.id } });
    unconfirmed.current = undefined;
  }

  return (
    <ConfirmButton
      look="primary"
      label={t('announcements.write')}
      title={t('announcements.write')}
      confirmLabel={t('announcements.send')}
      onConfirm={send}
    >
      <Select label={t('announcements.type')} name="type">
        <option value="Notice">{t('announcements.types.Notice')}</option>
        <option value="Promo">{t('announcements.types.Promo')}</option>
      </Select>
      <TextArea
        label={t('announcements.bodyKo')}
        hint={t('announcements.bodyKoHint')}
        name="bodyKo"
        required
      />
      <TextArea
        label={t('announcements.bodyEn')}
        hint={t('announcements.bodyEnHint')}
        name="bodyEn"
      />
      <Notice tone="warning">{t('announcements.warning')}</Notice>
    </ConfirmButton>
  );
}
