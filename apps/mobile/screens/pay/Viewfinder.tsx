import { SECOND_MS, readStoreQr } from '@voucher/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goToTab } from '@/app/navigation';
import { Banner, Icon, IconButton, Text, Touchable } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { useSecondPass } from '@/hooks/useSecondPass';
import { haptics } from '@/services/haptics';
import { Scanner } from '@/services/Scanner';
import { colors, radius, space } from '@/theme';
import { ScanFrame } from './ScanFrame';

const PROBLEM_SHOWN_MS = 6 * SECOND_MS;

interface ViewfinderProps {
  paused: boolean;
  onShop: (merchantCode: string) => void;
  onType: () => void;
  onError: () => void;
}

export function Viewfinder({ paused, onShop, onType, onError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useOnline();
  const isFrameDue = useSecondPass();
  const [torch, setTorch] = useState(false);
  const [reading, setReading] = useState<ReturnType<typeof readStoreQr>>();

  useEffect(() => {
    const timer = setTimeout(() => setReading(undefined), PROBLEM_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [reading]);

  function read(text: string): void {
    const scanned = readStoreQr(text);
    setReading(scanned);
    if (scanned.problem) return haptics.error();
    haptics.tap();
    onShop(scanned.merchantCode);
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Scanner
        onScan={read}
        onError={onError}
        torch={torch}
        paused={paused || Boolean(reading?.merchantCode)}
      />
      <View style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
        <IconButton
          icon="close"
          color="onBrand"
          label={t('common.close')}
          onPress={() => goToTab('Home')}
          style={styles.glass}
        />
        <Text variant="title" color="onBrand" heading={1} center style={styles.fill}>
          {t('pay.title')}
        </Text>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          color="onBrand"
          label={t(torch ? 'pay.scan.torchOff' : 'pay.scan.torchOn')}
          onPress={() => setTorch(!torch)}
          style={styles.glass}
        />
      </View>
      {isFrameDue && (
        <ScrollView contentContainerStyle={styles.content}>
          <ScanFrame />
          <View style={styles.message}>
            {reading?.problem ? (
              <Banner tone="danger" body={t(`pay.scan.${reading.problem}`)} />
            ) : isOnline ? (
              <Text variant="label" color="onBrand" center style={styles.hint}>
                {t('pay.scan.hint')}
              </Text>
            ) : (
              <Banner
                tone="warning"
                icon="cloud-offline-outline"
                body={t('common.offline.moneyDisabled')}
              />
            )}
          </View>
          <Touchable onPress={onType} style={styles.pill}>
            <Icon name="keypad-outline" size={20} color="deep" />
            <Text variant="label" color="deep" style={styles.shrink}>
              {t('pay.code.open')}
            </Text>
          </Touchable>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.text,
  },
  glass: { backgroundColor: colors.glass, borderRadius: radius.round },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    paddingBottom: space.xxl,
  },
  message: { alignSelf: 'stretch', minHeight: 76, justifyContent: 'center' },
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.text,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
