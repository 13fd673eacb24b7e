import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '../api/client';
import { FEATURE_TEXTS } from '../text';
import { Notice } from './Notice';

function textKeyOf({ code }: CallError): ParseKeys {
  const [feature] =
    Object.entries(FEATURE_TEXTS).find(([, { ko }]) => 'refusals' in ko && code in ko.refusals) ??
    [];
  return feature ? (`${feature}.refusals.${code}` as ParseKeys) : 'common.otherRefusal';
}

/** Says why a call failed, from the `refusals` texts of any feature. */
export function ErrorText({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger">
      {error instanceof CallError
        ? t(textKeyOf(error), { replace: error.details })
        : t('common.unreachable')}
    </Notice>
  );
}
