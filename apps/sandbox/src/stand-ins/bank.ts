import { bankProtocol, type BankReply, type BankRequest } from '@voucher/server/gateways/bank';
import type { BankRecords } from './bank-records';
import { takeFault, type BankFault } from './faults';
import { NO_ANSWER, type Answer, type ServeSigned } from './signed-route';

const UNAVAILABLE = { outcome: 'unavailable' } as const;
const IN_PROGRESS = { outcome: 'inProgress' } as const;

export interface StandInBank {
  records: BankRecords;
  /** The fault that each operation will meet next. */
  faults: Map<BankFault['operation'], BankFault>;
  /** Lets every delayed request go ahead now. */
  endDelays(): void;
  serve(route: ServeSigned): void;
}

export function createStandInBank(records: BankRecords): StandInBank {
  const faults: StandInBank['faults'] = new Map();
  const inProgress = new Set<string>();
  const delayed = new Set<() => void>();

  function afterDelay<Reply>(delayMs: number, act: () => Reply): Promise<Reply> {
    return new Promise((resolve) => {
      const timer = setTimeout(finish, delayMs);
      function finish(): void {
        clearTimeout(timer);
        delayed.delete(finish);
        resolve(act());
      }
      delayed.add(finish);
    });
  }

  function withFault<Reply>(
    fault: BankFault | undefined,
    act: () => Reply,
  ): Answer<Reply | typeof UNAVAILABLE> | Promise<Reply> {
    switch (fault?.mode) {
      case 'unavailable':
        return UNAVAILABLE;
      case 'drop-request':
        return NO_ANSWER;
      case 'drop-reply':
        act();
        return NO_ANSWER;
      case 'delay':
        return afterDelay(fault.delayMs, act);
      default:
        return act();
    }
  }

  function transfer(
    request: BankRequest<'transfer'>,
  ): Answer<BankReply<'transfer'>> | Promise<BankReply<'transfer'>> {
    const { transferId } = request;
    if (inProgress.has(transferId) || records.outcome(transferId)) return { outcome: 'duplicate' };

    const fault = takeFault(faults.get('transfer'));
    const decide = (): BankReply<'transfer'> => {
      inProgress.delete(transferId);
      return records.transfer(request, fault?.mode === 'decline' ? fault.reason : undefined);
    };
    if (fault?.mode === 'delay' || fault?.mode === 'in-progress') inProgress.add(transferId);
    if (fault?.mode !== 'in-progress') return withFault(fault, decide);
    void afterDelay(fault.delayMs, decide);
    return IN_PROGRESS;
  }

  function inquire({ transferId }: BankRequest<'inquiry'>): BankReply<'inquiry'> {
    if (inProgress.has(transferId)) return IN_PROGRESS;
    return records.outcome(transferId) ?? { outcome: 'notFound' };
  }

  return {
    records,
    faults,
    endDelays: () => delayed.forEach((finish) => finish()),
    serve(route) {
      route('holder', bankProtocol.holder, (request) =>
        withFault(takeFault(faults.get('holder')), () => records.holder(request)),
      );
      route('transfer', bankProtocol.transfer, transfer);
      route('inquiry', bankProtocol.inquiry, (request) =>
        withFault(takeFault(faults.get('inquiry')), () => inquire(request)),
      );
      route('statement', bankProtocol.statement, records.statement);
    },
  };
}
