import { formatPhone } from '@voucher/core';
import { closeOnSignal } from '@voucher/server/production/shutdown';
import { DEMO_OPERATOR, DEMO_PASSWORD, DEMO_PEOPLE } from '../demo/people';
import { startSandbox, type SandboxOptions } from '../sandbox';
import type { ReceivedSms } from '../stand-ins/sms';
import { SITES } from './sites';

export async function serveSandbox(
  options: Pick<SandboxOptions, 'dataDir' | 'port' | 'databaseUrl' | 'phoneHost'>,
): Promise<void> {
  let isReady = false;
  function printSms({ phone, text }: ReceivedSms): void {
    if (isReady) console.log(`SMS to ${formatPhone(phone)}: ${text}`);
  }

  const starting = startSandbox({
    ...options,
    sites: SITES,
    demoData: true,
    backgroundJobs: true,
    onSms: printSms,
  });
  // Ctrl-C during the first start waits for it, so that no half-made database is left.
  closeOnSignal(async () => (await starting).close());
  const { url, data } = await starting;
  isReady = true;

  console.log(`
The sandbox is running, with play money. Ctrl-C stops it.

  Start here     ${url}/sandbox/
  App alone      ${url}/
  Back office    ${url}/console/
  API reference  ${url}/api/docs

  Demo shopper   ${formatPhone(DEMO_PEOPLE.shopper.phone)}, password ${DEMO_PASSWORD}
  Demo operator  ${DEMO_OPERATOR.username}, password ${DEMO_OPERATOR.password}
  Data           ${data.path}
`);
  if (options.phoneHost)
    console.log(`Anyone on this network can reach the app and its API at ${options.phoneHost}.\n`);
}
