import type { ParseKeys } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useSecondPass } from '@/hooks/useSecondPass';
import { MoneyGate } from '@/screens/confirmation/MoneyGate';
import type { ScreenEntry } from './screenTable';

function TitleFirst({ title, children }: { title: ParseKeys; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return useSecondPass() ? children : <Screen title={t(title)} scroll={false} />;
}

export function screenLayout({
  money,
  title,
}: Pick<ScreenEntry, 'money' | 'title'>): (props: { children: ReactElement }) => ReactElement {
  return function layOut({ children }) {
    const screen = title ? <TitleFirst title={title}>{children}</TitleFirst> : children;
    return money ? <MoneyGate>{screen}</MoneyGate> : screen;
  };
}
