import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { setSession } from '../api/session';
import { Card, Field, Form, Page, type Typed } from '../kit';
import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';

async function signIn(typed: Typed): Promise<void> {
  const body = { username: typed('username'), password: typed('password') };
  setSession(await call('POST /operator/session', { body }));
}

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="sign-in stack">
      <Brand />
      <Page title={t('operators.signIn.title')} actions={<LanguageButton />}>
        <Card>
          <Form submitLabel={t('operators.signIn.submit')} onSubmit={signIn}>
            <Field
              label={t('operators.signIn.username')}
              name="username"
              autoComplete="username"
              autoCapitalize="none"
              required
            />
            <Field
              label={t('operators.signIn.password')}
              name="password"
              type="password"
              autoComplete="current-password"
              required
            />
          </Form>
        </Card>
      </Page>
    </main>
  );
}
