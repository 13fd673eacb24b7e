import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '../api/client';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Notice } from './Notice';
import { Row } from './Page';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** `ErrorText` would ask whether it went through, which makes no sense of a read. */
function isFailure(error: Error): boolean {
  return !(error instanceof CallError) || error.code === 'SERVER_ERROR';
}

/** Draws a query's loading and error states, and `children` once there is data. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  return (
    <>
      {error && (
        <Row>
          {isFailure(error) ? (
            <Notice tone="danger">{t('common.notLoaded')}</Notice>
          ) : (
            <ErrorText error={error} />
          )}
          <Button onClick={() => refetch()}>{t('common.retry')}</Button>
        </Row>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <p className="empty" role="status">
          {t('common.loading')}
        </p>
      )}
    </>
  );
}
