import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { formatPhone } from '@voucher/core';
import type { GiftRecipient } from '@voucher/core/api';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { giftQueries } from '@/api/gifts';
import {
  Avatar,
  Button,
  Card,
  ConfirmSheet,
  LeaveGuard,
  ListRow,
  Screen,
  Section,
  Text,
  TextField,
} from '@/components';
import { ContactPicker } from './ContactPicker';
import type { RecipientErrors } from './readRecipient';

interface RecipientStepProps {
  typed: GiftRecipient;
  errors: RecipientErrors;
  onChange: (typed: GiftRecipient) => void;
  onNext: () => void;
}

export function RecipientStep({
  typed,
  errors,
  onChange,
  onNext,
}: RecipientStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recent = useQuery(giftQueries.recipients).data?.items ?? [];
  const phoneField = useRef<TextInput>(null);
  const [hasTried, setTried] = useState(false);
  const [contactLabel, setContactLabel] = useState<string>();
  const [isAskingName, setAskingName] = useState(false);

  function submit(): void {
    setTried(true);
    if (errors.name || errors.phone) return;
    Keyboard.dismiss();
    // A contact is often saved as 엄마, and a gift to that name would only come back.
    if (typed.name === contactLabel) setAskingName(true);
    else onNext();
  }

  return (
    <Screen
      title={t('gifts.title')}
      headerRight={
        <Button
          variant="quiet"
          compact
          icon="gift-outline"
          label={t('gifts.box')}
          onPress={() => navigation.navigate('Gifts')}
        />
      }
      footer={<Button label={t('common.next')} onPress={submit} />}
    >
      <Text variant="heading" heading={2}>
        {t('gifts.recipient.question')}
      </Text>
      <ContactPicker
        onPick={(contact) => {
          setContactLabel(contact.name);
          onChange(contact);
        }}
      />
      <TextField
        label={t('gifts.recipient.name')}
        hint={t('gifts.recipient.nameHint')}
        error={hasTried ? errors.name : null}
        value={typed.name}
        onChangeText={(name) => onChange({ ...typed, name })}
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneField.current?.focus()}
      />
      <TextField
        ref={phoneField}
        label={t('gifts.recipient.phone')}
        hint={t('gifts.recipient.phoneHint')}
        error={hasTried ? errors.phone : null}
        value={typed.phone}
        onChangeText={(phone) => onChange({ ...typed, phone })}
        placeholder="010-0000-0000"
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {recent.length > 0 && (
        <Section title={t('gifts.recent')}>
          <Card flush>
            {recent.map(({ name, phone }) => (
              <ListRow
                key={phone}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={formatPhone(phone)}
                onPress={() => {
                  onChange({ name, phone: formatPhone(phone) });
                  onNext();
                }}
              />
            ))}
          </Card>
        </Section>
      )}
      <ConfirmSheet
        open={isAskingName}
        title={t('gifts.contacts.isLegalName', { name: typed.name })}
        body={t('gifts.contacts.isLegalNameBody')}
        confirmLabel={t('gifts.contacts.legalName')}
        cancelLabel={t('gifts.contacts.fixName')}
        onConfirm={onNext}
        onClose={() => setAskingName(false)}
      />
      <LeaveGuard when={typed.name !== '' || typed.phone !== ''} />
    </Screen>
  );
}
