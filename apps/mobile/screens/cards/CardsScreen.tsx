import { useQuery } from '@tanstack/react-query';
import { checkCardLimit } from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cardsQuery } from '@/api/cards';
import type { ScreenProps } from '@/app/routes';
import { Button, EmptyState, OfflineBanner, QueryView, Screen, Text } from '@/components';
import { errorText } from '@/locales/errorText';
import { CardControls } from './CardControls';

export function CardsScreen({ navigation }: ScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(cardsQuery);
  const atLimit = checkCardLimit(query.data?.length ?? 0);

  return (
    <Screen
      title={t('cards.title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            icon="add"
            label={t('cards.add')}
            disabledReason={atLimit && errorText(t, atLimit)}
            onPress={() => navigation.navigate('AddCard')}
          />
        )
      }
    >
      <OfflineBanner query={query} />
      <QueryView query={query}>
        {(cards) =>
          cards.length === 0 ? (
            <EmptyState icon="card-outline" title={t('cards.empty')} body={t('cards.emptyBody')} />
          ) : (
            <>
              <Text color="secondary">{t('cards.listHint')}</Text>
              {cards.map((card) => (
                <CardControls key={card.id} card={card} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
