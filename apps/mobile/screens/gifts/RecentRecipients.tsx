import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { formatPhone } from '@voucher/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { giftQueries } from '@/api/gifts';
import { Avatar, Section, Text, Touchable } from '@/components';
import { space } from '@/theme';

export function RecentRecipients(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipients = useQuery(giftQueries.recipients).data?.items ?? [];
  if (recipients.length === 0) return null;

  return (
    <Section
      title={t('gifts.recent')}
      action={{
        label: t('gifts.box'),
        onPress: () => navigation.navigate('Gifts', { direction: 'sent' }),
      }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.people}
      >
        {recipients.map(({ name, phone }) => (
          <Touchable
            key={phone}
            aria-label={t('gifts.giftTo', { name })}
            onPress={() => navigation.navigate('Gift', { name, phone: formatPhone(phone) })}
            style={styles.person}
          >
            <Avatar name={name} size={56} />
            <Text variant="tag" color="secondary" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.edge },
  people: { gap: space.lg, paddingHorizontal: space.edge },
  person: { alignItems: 'center', gap: space.xs },
  name: { maxWidth: 112 },
});
