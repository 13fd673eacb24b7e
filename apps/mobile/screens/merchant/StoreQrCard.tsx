import { formatMerchantCode } from '@voucher/core';
import type { Workplace } from '@voucher/core/api';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { Button, Card, Text, showToast } from '@/components';
import { errorText } from '@/locales/errorText';
import { sharing } from '@/services/sharing';
import { colors } from '@/theme';

const WIDTH = 240;
const HEIGHT = 316;
const NAME_HEIGHT = 32;
const MAX_NAME_LENGTH = 18;
/** A phone saves at its screen's density; a browser would save at 1×, too coarse to print. */
const SAVED_SIZE = Platform.select({ web: { width: WIDTH * 4, height: HEIGHT * 4 } });

/** Name and code are drawn into the picture, so that a print of it is a complete sign. */
export function StoreQrCard({ workplace }: { workplace: Workplace }): ReactElement {
  const { t } = useTranslation();
  const sign = useRef<Svg>(null);
  const code = formatMerchantCode(workplace.merchantCode);
  const letters = [...workplace.name];
  const name =
    letters.length > MAX_NAME_LENGTH
      ? `${letters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
      : workplace.name;

  const save = (): void =>
    sign.current?.toDataURL((png) => {
      sharing
        .png(png, `store-qr-${code}.png`)
        .catch((error) => showToast(errorText(t, error), 'danger'));
    }, SAVED_SIZE);

  const caption = (text: string, y: number, fontSize: number): ReactElement => (
    <SvgText
      x={WIDTH / 2}
      y={y}
      fontSize={fontSize}
      fontFamily="sans-serif"
      fontWeight="600"
      textAnchor="middle"
      fill={colors.text}
    >
      {text}
    </SvgText>
  );

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('merchant.qr.label', { name: workplace.name, code })}
        style={styles.sign}
      >
        <Svg ref={sign} width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect width={WIDTH} height={HEIGHT} fill={colors.card} />
          <G transform={`translate(0 ${NAME_HEIGHT})`}>
            <QRCode value={workplace.qrCode} size={WIDTH} quietZone={18} />
          </G>
          {caption(name, 28, Math.min(20, (WIDTH - 16) / [...name].length))}
          {caption(t('merchant.qr.code'), HEIGHT - 39, 12)}
          {caption(code, HEIGHT - 12, 26)}
        </Svg>
      </View>
      <Text color="secondary" center>
        {t('merchant.qr.hint')}
      </Text>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('merchant.qr.save')}
        onPress={save}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ sign: { alignItems: 'center' } });
