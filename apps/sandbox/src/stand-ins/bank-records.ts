import type { BankReply, BankRequest, TransferRefusal } from '@voucher/server/gateways/bank';
import { openJournal } from './journal';
import { OPENING_BALANCE_WON, SPECIAL_ACCOUNTS } from './special-accounts';

const STATEMENT_PAGE_SIZE = 5000;

export interface AccountId {
  bankCode: string;
  accountNumber: string;
}

export interface Account {
  holderName: string;
  balance: number;
  closed: boolean;
}

type Transfer = BankRequest<'transfer'>;
type Entry =
  { id: AccountId; account: Account } | { transfer: Transfer; refusal?: TransferRefusal };

/** The stand-in bank's books, which the product's audit is checked against. */
export interface BankRecords {
  account(id: AccountId): Account | undefined;
  changeAccount(id: AccountId, change: Partial<Account>): Account;
  holder(request: BankRequest<'holder'>): BankReply<'holder'>;
  /** Decides a transfer that the bank has not seen. */
  transfer(transfer: Transfer, forcedRefusal?: TransferRefusal): BankReply<'transfer'>;
  outcome(transferId: string): BankReply<'inquiry'> | undefined;
  statement(request: BankRequest<'statement'>): BankReply<'statement'>;
  close(): void;
}

export function openBankRecords(journalPath: string): BankRecords {
  const accounts = new Map<string, Account>();
  const outcomes = new Map<string, BankReply<'transfer'>>();
  const done: BankReply<'statement'>['items'] = [];
  const keyOf = ({ bankCode, accountNumber }: AccountId): string => `${bankCode}/${accountNumber}`;

  function apply(entry: Entry): void {
    if ('account' in entry) {
      accounts.set(keyOf(entry.id), entry.account);
    } else if (entry.refusal) {
      outcomes.set(entry.transfer.transferId, { outcome: 'refused', reason: entry.refusal });
    } else {
      const { transferId, direction, amount } = entry.transfer;
      accounts.get(keyOf(entry.transfer))!.balance += direction === 'deposit' ? amount : -amount;
      outcomes.set(transferId, { outcome: 'done' });
      done.push({ transferId, direction, amount });
    }
  }

  const journal = openJournal(journalPath, apply);
  function record(entry: Entry): void {
    journal.append(entry);
    apply(entry);
  }

  function changeAccount(id: AccountId, change: Partial<Account>): Account {
    const { bankCode, accountNumber } = id;
    const account = {
      holderName: '다른 예금주',
      balance: accountNumber === SPECIAL_ACCOUNTS.empty ? 0 : OPENING_BALANCE_WON,
      closed: accountNumber === SPECIAL_ACCOUNTS.closed,
      ...accounts.get(keyOf(id)),
      ...change,
    };
    record({ id: { bankCode, accountNumber }, account });
    return account;
  }

  function accountAskedFor(request: BankRequest<'holder'>): Account {
    const holderName = request.askerName;
    if (request.accountNumber === SPECIAL_ACCOUNTS.someoneElses) return changeAccount(request, {});
    // Everyone who tries the sandbox shares this number.
    if (request.accountNumber === SPECIAL_ACCOUNTS.empty)
      return changeAccount(request, { holderName });
    return accounts.get(keyOf(request)) ?? changeAccount(request, { holderName });
  }

  function refusalOf(transfer: Transfer): TransferRefusal | undefined {
    const account = accounts.get(keyOf(transfer));
    if (!account || account.closed) return 'closedAccount';
    if (transfer.direction === 'withdraw' && transfer.amount > account.balance) return 'funds';
  }

  return {
    account: (id) => accounts.get(keyOf(id)),
    changeAccount,
    holder(request) {
      if (request.accountNumber === SPECIAL_ACCOUNTS.missing) return { outcome: 'noAccount' };
      const { closed, holderName } = accountAskedFor(request);
      return closed ? { outcome: 'closedAccount' } : { outcome: 'found', holderName };
    },
    transfer(transfer, forcedRefusal) {
      record({ transfer, refusal: forcedRefusal ?? refusalOf(transfer) });
      return outcomes.get(transfer.transferId)!;
    },
    outcome: (transferId) => outcomes.get(transferId),
    statement({ cursor }) {
      const start = Number(cursor);
      const end = start + STATEMENT_PAGE_SIZE;
      return { items: done.slice(start, end), nextCursor: end < done.length ? String(end) : null };
    },
    close: journal.close,
  };
}
