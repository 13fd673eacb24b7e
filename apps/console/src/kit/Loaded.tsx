import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Row } from './Page';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading and error states, and `children` once there is data. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  return (
    <>
      {error && (
        <Row>
          <ErrorText error={error} />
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
