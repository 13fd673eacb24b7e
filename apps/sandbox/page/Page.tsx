import { LANGUAGES, type Language } from '@voucher/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useLive } from './api';
import { LanguageContext } from './language';
import { BankPanel } from './panels/BankPanel';
import { CardTerminalPanel } from './panels/CardTerminalPanel';
import { ClockPanel } from './panels/ClockPanel';
import { MallPanel } from './panels/MallPanel';
import { PeoplePanel } from './panels/PeoplePanel';
import { PushPanel } from './panels/PushPanel';
import { ShopsPanel } from './panels/ShopsPanel';
import { SmsPanel } from './panels/SmsPanel';
import { usePhone } from './phone';

const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

const TEXT = {
  ko: {
    title: '시장 상품권 샌드박스',
    badge: '가상의 돈',
    app: '앱',
    openApp: '앱만 열기',
    console: '운영 화면',
    docs: 'API 문서',
    stopped: '샌드박스가 응답하지 않아요. 터미널에서 실행 중인지 확인해 주세요.',
    steps: [
      '앱에서 아무 휴대폰 번호로 가입해요. 인증번호는 문자함에 와요.',
      '아무 계좌번호나 연결하고 충전해요.',
      '가게를 골라 결제하거나, 다른 번호로 선물해요.',
    ],
  },
  en: {
    title: 'Market voucher sandbox',
    badge: 'Play money',
    app: 'The app',
    openApp: 'App alone',
    console: 'Back office',
    docs: 'API reference',
    stopped: 'The sandbox is not answering. Check that it is still running in your terminal.',
    steps: [
      'Sign up in the app with any Korean mobile number. The code arrives in the SMS inbox.',
      'Link any account number, and top up.',
      'Pay one of the shops, or send a gift to another number.',
    ],
  },
};

export function Page(): ReactElement {
  const [language, setLanguage] = useState<Language>(
    navigator.language.startsWith('ko') ? 'ko' : 'en',
  );
  const text = TEXT[language];
  const phone = usePhone();
  const isStopped = useLive('/clock').isError;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  // On a narrow page, the panel that restarts the app is far below it.
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    if (phone.launch > 0) frame.current?.scrollIntoView({ block: 'nearest' });
  }, [phone.launch]);

  const links = { '/': text.openApp, '/console/': text.console, '/api/docs': text.docs };
  return (
    <LanguageContext value={language}>
      <header className="top">
        <h1>{text.title}</h1>
        <span className="tag warning">{text.badge}</span>
        <nav>
          {Object.entries(links).map(([href, label]) => (
            <a key={href} href={href} target="_blank" rel="noreferrer">
              {label}
            </a>
          ))}
          {LANGUAGES.filter((other) => other !== language).map((other) => (
            <button
              key="language"
              lang={other}
              onClick={() => {
                setLanguage(other);
                phone.setLanguage(other);
              }}
            >
              {LANGUAGE_NAMES[other]}
            </button>
          ))}
        </nav>
      </header>
      <main>
        <div className="phone">
          <iframe key={phone.launch} ref={frame} src={phone.path} title={text.app} />
        </div>
        <div className="desk">
          {isStopped && (
            <p className="error wide" role="alert">
              {text.stopped}
            </p>
          )}
          <ol className="steps wide">
            {text.steps.map((step) => (
              <li key={step}>{step}</li>
            ))}
          </ol>
          <div className="column">
            <SmsPanel />
            <PeoplePanel phone={phone} />
            <PushPanel />
            <CardTerminalPanel />
          </div>
          <div className="column">
            <ShopsPanel phone={phone} />
            <ClockPanel />
            <BankPanel />
            <MallPanel phone={phone} />
          </div>
        </div>
      </main>
    </LanguageContext>
  );
}
