import { useQuery } from '@tanstack/react-query';
import { readCheckoutMessage } from '@voucher/core';
import type { Mall } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { mallQuery } from '@/api/malls';
import type { ScreenProps } from '@/app/routes';
import { EmptyState, IconButton, QueryView, Screen } from '@/components';
import { MallView } from '@/services/MallView';
import { colors } from '@/theme';

interface MallPageProps {
  mall: Mall;
  onMessage: (message: string) => void;
  onRetry: () => void;
}

function MallPage({ mall, onMessage, onRetry }: MallPageProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  if (state === 'failed')
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('malls.failed')}
        body={t('malls.failedBody')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );

  return (
    <>
      <MallView
        url={mall.mallUrl}
        title={mall.name}
        onMessage={onMessage}
        // Android reports a load after an error too.
        onLoad={() => setState((before) => (before === 'failed' ? before : 'shown'))}
        onError={() => setState('failed')}
      />
      {state === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.brand}
          style={styles.spinner}
        />
      )}
    </>
  );
}

export function MallScreen({ route, navigation }: ScreenProps<'Mall'>): ReactElement {
  const { t } = useTranslation();
  const { mallId } = route.params;
  const query = useQuery(mallQuery(mallId));
  const [visit, setVisit] = useState(0);
  const reload = (): void => setVisit(visit + 1);

  function checkOut(message: string): void {
    const id = readCheckoutMessage(message);
    // The page runs on behind the checkout, and must not swap the order that the user is reading.
    if (id && navigation.isFocused()) navigation.navigate('Checkout', { mallId, id });
  }

  return (
    <Screen
      title={query.data?.name ?? t('malls.title')}
      headerRight={
        query.data && <IconButton icon="refresh" label={t('malls.reload')} onPress={reload} />
      }
      scroll={!query.data}
    >
      <QueryView query={query}>
        {(mall) => <MallPage key={visit} mall={mall} onMessage={checkOut} onRetry={reload} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: '40%', alignSelf: 'center' },
});
