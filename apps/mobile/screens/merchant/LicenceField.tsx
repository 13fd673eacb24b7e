import { LICENCE_TYPES, MAX_LICENCE_BYTES } from '@voucher/core';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, FieldNote, Section } from '@/components';
import { errorText } from '@/locales/errorText';
import { attachments, type Attachment, type AttachmentSource } from '@/services/attachments';
import { usePermission } from '@/services/usePermission';
import { colors, radius } from '@/theme';

const SOURCES = [
  ['camera', 'camera-outline'],
  ['gallery', 'image-outline'],
  ['file', 'document-outline'],
] as const;

interface LicenceFieldProps {
  licence: Attachment | null;
  isMissing: boolean;
  onChange: (licence: Attachment) => void;
}

export function LicenceField({ licence, isMissing, onChange }: LicenceFieldProps): ReactElement {
  const { t } = useTranslation();
  const camera = usePermission('camera');
  const [problem, setProblem] = useState<string | null>(null);

  /** Gives the problem, if there is one. The server judges the file again, by its content. */
  const attach = async (source: AttachmentSource): Promise<string | null> => {
    if (source === 'camera' && (await camera.request()) !== 'granted')
      return t('merchant.licence.noCamera');
    const file = await attachments.pick(source, LICENCE_TYPES);
    if (!file) return null;
    if (!LICENCE_TYPES.includes(file.type)) return t('merchant.refusals.LICENCE_TYPE');
    if (file.sizeBytes > MAX_LICENCE_BYTES) return t('merchant.refusals.LICENCE_TOO_LARGE');
    onChange(file);
    return null;
  };

  return (
    <Section title={t('merchant.licence.title')}>
      <Card>
        {licence?.type.startsWith('image/') && (
          <Image
            source={licence.uri}
            contentFit="contain"
            accessibilityLabel={t('merchant.licence.title')}
            style={styles.preview}
          />
        )}
        {licence && <Banner tone="success" icon="attach" body={licence.name} />}
        <FieldNote
          error={problem ?? (isMissing ? t('merchant.licence.missing') : null)}
          hint={t('merchant.licence.hint')}
        />
        {SOURCES.map(([source, icon]) => (
          <Button
            key={source}
            variant="secondary"
            compact
            icon={icon}
            label={t(`merchant.licence.${source}`)}
            onPress={() =>
              attach(source).then(setProblem, (error) => setProblem(errorText(t, error)))
            }
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radius.small, backgroundColor: colors.well },
});
