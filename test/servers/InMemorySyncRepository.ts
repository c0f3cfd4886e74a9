import type { AccountState } from "@joinery/server/accounts/lockAccount";
import type {
  AccountTransaction,
  PageLimits,
  StoredVersion,
  SyncRepository,
  WriteBatch,
} from "@joinery/server/sync/SyncRepository";
import type { SyncRecord } from "@joinery/shared/records";

interface AccountData {
  state: AccountState;
  /** In timestamp order. */
  rows: Map<string, StoredVersion & { payload: string }>;
  issuedTimesUs: Set<number>;
}

function getRowKey({ entityType, id }: SyncRecord) {
  return `${entityType}:${id}`;
}

function writeBatch(account: AccountData, batch: WriteBatch) {
  account.state = batch.account;
  batch.records.forEach((record, index) => {
    const payload = batch.payloads[index] as string;
    const serverTimeUs = batch.firstTimeUs + index;
    account.issuedTimesUs.add(serverTimeUs);
    account.rows.delete(getRowKey(record));
    account.rows.set(getRowKey(record), {
      updatedAt: record.updatedAt,
      deleted: record.deleted,
      objectKey: null,
      serverTimeUs,
      byteCount: Buffer.byteLength(payload) + 1,
      payload,
    });
  });
}

export class InMemorySyncRepository implements SyncRepository {
  accounts = new Map<string, AccountData>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  /** Creates the account on first use. */
  getAccount(accountId: string) {
    const account: AccountData = this.accounts.get(accountId) ?? {
      state: { newestTimeUs: 0, liveRecordCount: 0, recordByteCount: 0 },
      rows: new Map(),
      issuedTimesUs: new Set(),
    };
    this.accounts.set(accountId, account);
    return account;
  }

  async readPage(accountId: string, sinceUs: number, { maxRecordCount, maxBytes }: PageLimits) {
    const { state, rows, issuedTimesUs } = this.getAccount(accountId);
    const startTimeUs = issuedTimesUs.has(sinceUs) ? sinceUs : 0;
    const page = { startTimeUs, endTimeUs: startTimeUs, byteCount: 0 };
    const payloads: string[] = [];
    for (const row of rows.values()) {
      if (row.serverTimeUs <= startTimeUs) continue;
      if (payloads.length === maxRecordCount) break;
      if (payloads.length > 0 && page.byteCount + row.byteCount > maxBytes) break;
      payloads.push(row.payload);
      page.byteCount += row.byteCount;
      page.endTimeUs = row.serverTimeUs;
    }
    const { newestTimeUs } = state;
    return { ...page, json: payloads.join(","), recordCount: payloads.length, newestTimeUs };
  }

  runAccountTransaction<Result>(
    accountId: string,
    operation: (transaction: AccountTransaction) => Promise<Result>,
  ) {
    const result = this.lastTransaction.then(() => operation(this.createTransaction(accountId)));
    this.lastTransaction = result.catch(() => {});
    return result;
  }

  private createTransaction(accountId: string): AccountTransaction {
    const account = this.getAccount(accountId);
    return {
      account: account.state,
      readPage: (sinceUs, limits) => this.readPage(accountId, sinceUs, limits),
      findStoredVersions: async (records) =>
        new Map(
          records.flatMap((record, index) => {
            const row = account.rows.get(getRowKey(record));
            return row ? [[index, row]] : [];
          }),
        ),
      readPayloads: async (serverTimesUs) =>
        [...account.rows.values()]
          .filter((row) => serverTimesUs.includes(row.serverTimeUs))
          .map((row) => row.payload),
      writeBatch: async (batch) => writeBatch(account, batch),
    };
  }
}
