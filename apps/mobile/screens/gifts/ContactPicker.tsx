import { formatPhone, readPhone } from '@voucher/core';
import type { GiftRecipient } from '@voucher/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, Sheet } from '@/components';
import { contacts, type PickedContact } from '@/services/contacts';
import { usePermission } from '@/services/usePermission';

function mobileNumbers({ phones }: PickedContact): string[] {
  return [...new Set(phones.flatMap((saved) => readPhone(saved).phone ?? []))].map(formatPhone);
}

export function ContactPicker({ onPick }: { onPick: (contact: GiftRecipient) => void }): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission('contacts');
  const [problem, setProblem] = useState<'denied' | 'noMobile' | 'failed' | null>(null);
  const [choice, setChoice] = useState<PickedContact | null>(null);
  if (permission.state === undefined || permission.state === 'unavailable') return null;

  async function pick(): Promise<void> {
    setProblem(null);
    if ((await permission.request()) !== 'granted') return setProblem('denied');
    const contact = await contacts.pick();
    if (!contact) return;

    const phones = mobileNumbers(contact);
    if (phones.length > 1) return setChoice({ name: contact.name, phones });
    if (phones.length === 0) setProblem('noMobile');
    onPick({ name: contact.name, phone: phones[0] ?? '' });
  }

  const isSolved = problem === 'denied' && permission.state === 'granted';
  return (
    <>
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('gifts.contacts.pick')}
        onPress={() => pick().catch(() => setProblem('failed'))}
      />
      {problem && !isSolved && (
        <Banner
          tone="neutral"
          body={t(`gifts.contacts.${problem}`)}
          action={
            permission.state === 'blocked'
              ? { label: t('common.openSettings'), onPress: permission.allow }
              : undefined
          }
        />
      )}
      <Sheet
        open={choice !== null}
        title={t('gifts.contacts.whichNumber')}
        onClose={() => setChoice(null)}
      >
        {choice?.phones.map((phone) => (
          <ListRow
            key={phone}
            icon="call-outline"
            title={phone}
            onPress={() => {
              setChoice(null);
              onPick({ name: choice.name, phone });
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
