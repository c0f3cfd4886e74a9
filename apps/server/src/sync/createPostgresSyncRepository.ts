import { lockAccount } from "../accounts/lockAccount";
import type { Database } from "../database/Database";
import type { SyncRepository } from "./SyncRepository";
import { findStoredVersions, readPage, readPayloads, writeBatch } from "./syncQueries";

export function createPostgresSyncRepository(database: Database): SyncRepository {
  return {
    readPage: (accountId, sinceUs, limits) => readPage(database.pool, accountId, sinceUs, limits),
    runAccountTransaction: (accountId, operation) =>
      database.runTransaction(async (transaction) => {
        const client = transaction.$client;
        return operation({
          account: await lockAccount(transaction, accountId),
          readPage: (sinceUs, limits) => readPage(client, accountId, sinceUs, limits),
          findStoredVersions: (records) => findStoredVersions(client, accountId, records),
          readPayloads: (serverTimesUs) => readPayloads(client, accountId, serverTimesUs),
          writeBatch: (batch) => writeBatch(client, accountId, batch),
        });
      }),
  };
}
