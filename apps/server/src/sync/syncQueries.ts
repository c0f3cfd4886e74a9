import type { SyncRecord } from "@joinery/shared/records";
import type { Pool, PoolClient } from "pg";
import { createUnauthorizedError } from "../common/HttpError";
import type { Page, PageLimits, StoredVersion, WriteBatch } from "./SyncRepository";

/** A device whose cursor is more batches behind may have to sync everything again. */
export const RETAINED_BATCH_COUNT = 100_000;

// Timestamps are selected as float8, which holds them exactly, because pg returns bigint as text.

const READ_PAGE = `
  SELECT accounts.newest_time_us::float8 AS "newestTimeUs",
    page_start.time_us::float8 AS "startTimeUs",
    coalesce(page.end_time_us, page_start.time_us)::float8 AS "endTimeUs",
    page.record_count::int AS "recordCount",
    coalesce(page.byte_count, 0)::int AS "byteCount",
    coalesce(page.payloads, '') AS "json"
  FROM accounts,
    LATERAL (
      SELECT CASE WHEN min(first_time_us) <= $2 THEN $2::bigint ELSE 0 END AS time_us
      FROM (
        SELECT first_time_us FROM write_batches
        WHERE account_id = $1 AND last_time_us >= $2 ORDER BY last_time_us LIMIT 1
      ) AS next_batch
    ) AS page_start,
    LATERAL (
      SELECT string_agg(payload, ',') AS payloads, count(*) AS record_count,
        max(running_byte_count) AS byte_count, max(server_time_us) AS end_time_us
      FROM (
        SELECT payload, server_time_us,
          sum(octet_length(payload) + 1)
            OVER (ORDER BY server_time_us ROWS UNBOUNDED PRECEDING) AS running_byte_count
        FROM records
        WHERE account_id = $1 AND server_time_us > page_start.time_us
        ORDER BY server_time_us LIMIT $3
      ) AS candidates
      WHERE running_byte_count <= greatest($4, octet_length(payload) + 1)
    ) AS page
  WHERE accounts.id = $1`;

// LIMIT keeps the subquery an index lookup per key; a join could hash the whole account.
const FIND_STORED_VERSIONS = `
  SELECT (keys.ordinal - 1)::int AS "index", stored.*
  FROM unnest($2::uuid[], $3::text[]) WITH ORDINALITY AS keys (id, entity_type, ordinal),
    LATERAL (
      SELECT updated_at AS "updatedAt", deleted, object_key AS "objectKey",
        server_time_us::float8 AS "serverTimeUs", octet_length(payload) + 1 AS "byteCount"
      FROM records
      WHERE account_id = $1 AND id = keys.id AND entity_type = keys.entity_type LIMIT 1
    ) AS stored`;

// ORDER BY selects the timestamp index even in a plan that was cached while the table was small.
const READ_PAYLOADS = `
  SELECT stored.payload
  FROM unnest($2::bigint[]) AS keys (time_us),
    LATERAL (
      SELECT payload FROM records
      WHERE account_id = $1 AND server_time_us >= keys.time_us ORDER BY server_time_us LIMIT 1
    ) AS stored`;

// Payloads are newline-delimited: JSON has no raw newline, and an array would escape every quote.
const INSERT_BATCH = `
  WITH updated_account AS (
    UPDATE accounts SET newest_time_us = $3, live_record_count = $4, record_byte_count = $12
    WHERE id = $1
  ), inserted_batch AS (
    INSERT INTO write_batches (account_id, first_time_us, last_time_us) VALUES ($1, $2, $3)
  ), released_objects AS (
    UPDATE media_objects SET last_referenced_at = to_timestamp($2::bigint / 1e6)
    WHERE account_id = $1 AND key = ANY($5)
  )
  INSERT INTO records
    (account_id, server_time_us, id, entity_type, updated_at, deleted, object_key, payload)
  SELECT $1, $2::bigint + ordinal - 1, id, entity_type, updated_at, deleted, object_key, payload
  FROM unnest(
    $6::uuid[], $7::text[], $8::text[], $9::boolean[], $10::text[], string_to_array($11, chr(10))
  ) WITH ORDINALITY AS changes (id, entity_type, updated_at, deleted, object_key, payload, ordinal)`;

// ON CONFLICT adds an index probe per row, so a batch of new records omits it.
const UPSERT_BATCH = `${INSERT_BATCH}
  ON CONFLICT (account_id, id, entity_type) DO UPDATE SET
    server_time_us = excluded.server_time_us, updated_at = excluded.updated_at,
    deleted = excluded.deleted, object_key = excluded.object_key, payload = excluded.payload`;

// A batch stays while it holds a record, because a page can end at that record.
const DELETE_SUPERSEDED_BATCHES = `
  DELETE FROM write_batches AS batch
  USING accounts,
    LATERAL (
      SELECT last_time_us FROM write_batches
      WHERE account_id = accounts.id ORDER BY last_time_us DESC OFFSET $1 LIMIT 1
    ) AS cutoff
  WHERE batch.account_id = accounts.id AND batch.last_time_us <= cutoff.last_time_us
    AND batch.last_time_us < (
      SELECT server_time_us FROM records
      WHERE account_id = accounts.id AND server_time_us >= batch.first_time_us
      ORDER BY server_time_us LIMIT 1
    )`;

/** Returns an array literal. Validation leaves no character in these fields that needs quoting. */
function formatColumn(
  records: SyncRecord[],
  field: "id" | "entityType" | "updatedAt" | "deleted",
): string {
  return `{${records.map((record) => record[field]).join(",")}}`;
}

export async function readPage(
  connection: Pool | PoolClient,
  accountId: string,
  sinceUs: number,
  { maxRecordCount, maxBytes }: PageLimits,
): Promise<Page & { newestTimeUs: number }> {
  const { rows } = await connection.query<Page & { newestTimeUs: number }>({
    name: "read_page",
    text: READ_PAGE,
    values: [accountId, sinceUs, maxRecordCount, maxBytes],
  });
  if (!rows[0]) throw createUnauthorizedError();
  return rows[0];
}

export async function findStoredVersions(
  client: PoolClient,
  accountId: string,
  records: SyncRecord[],
): Promise<Map<number, StoredVersion>> {
  const { rows } = await client.query<StoredVersion & { index: number }>({
    name: "find_stored_versions",
    text: FIND_STORED_VERSIONS,
    values: [accountId, formatColumn(records, "id"), formatColumn(records, "entityType")],
  });
  return new Map(rows.map((row) => [row.index, row]));
}

export async function readPayloads(
  client: PoolClient,
  accountId: string,
  serverTimesUs: number[],
): Promise<string[]> {
  const { rows } = await client.query<{ payload: string }>({
    name: "read_payloads",
    text: READ_PAYLOADS,
    values: [accountId, serverTimesUs],
  });
  return rows.map(({ payload }) => payload);
}

/** A cursor in a deleted batch becomes unknown, so no restore goes undetected. */
export async function deleteSupersededBatches(pool: Pool): Promise<void> {
  await pool.query(DELETE_SUPERSEDED_BATCHES, [RETAINED_BATCH_COUNT]);
}

export async function writeBatch(
  client: PoolClient,
  accountId: string,
  { records, payloads, firstTimeUs, replacedVersions, account }: WriteBatch,
): Promise<void> {
  const statement =
    replacedVersions.length === 0
      ? { name: "insert_batch", text: INSERT_BATCH }
      : { name: "upsert_batch", text: UPSERT_BATCH };
  await client.query({
    ...statement,
    values: [
      accountId,
      firstTimeUs,
      account.newestTimeUs,
      account.liveRecordCount,
      replacedVersions.flatMap(({ objectKey }) => objectKey ?? []),
      formatColumn(records, "id"),
      formatColumn(records, "entityType"),
      formatColumn(records, "updatedAt"),
      formatColumn(records, "deleted"),
      records.map((record) => ("objectKey" in record && !record.deleted ? record.objectKey : null)),
      payloads.join("\n"),
      account.recordByteCount,
    ],
  });
}
