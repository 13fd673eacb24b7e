import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Navigate, Route, Routes } from 'react-router';
import { call } from '../api/client';
import { setSession, useSession } from '../api/session';
import { Button, Page } from '../kit';
import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';
import { PAGES } from './pages';
import { SignInPage } from './SignInPage';

export function Console(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signOut = useMutation({
    mutationFn: () => call('DELETE /operator/session'),
    // Forgetting the token is worth doing even when the server is out of reach.
    onSettled: () => setSession(null),
  });
  if (!session) return <SignInPage />;

  return (
    <div className="shell">
      <header className="stack">
        <Brand />
        <nav aria-label={t('common.menu')}>
          {PAGES.map(
            ({ path, menu }) =>
              menu && (
                <NavLink key={path} to={`/${path}`}>
                  {t(menu)}
                </NavLink>
              ),
          )}
        </nav>
        <div className="account row">
          <p className="hint">{session.username}</p>
          <Button onClick={() => signOut.mutate()}>{t('common.signOut')}</Button>
          <LanguageButton />
        </div>
      </header>
      <main className="stack">
        <Routes>
          <Route index element={<Navigate to={`/${PAGES[0]?.path}`} replace />} />
          {PAGES.map(({ path, component }) => (
            <Route key={path} path={path} Component={component} />
          ))}
          <Route
            path="*"
            element={<Page title={t('common.noSuchPage')} hint={t('common.noSuchPageHint')} />}
          />
        </Routes>
      </main>
    </div>
  );
}
