import { randomUUID } from "node:crypto";
import type { VerifyResponse } from "@joinery/shared/authPayloads";
import { errorPayloadSchema } from "@joinery/shared/errorPayload";
import type { SyncRequest, SyncResponse } from "@joinery/shared/syncPayloads";
import type { TestSmtpServer } from "./startSmtpServer";

interface SignedInAccount {
  apiUrl: string;
  headers: Record<string, string>;
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
}

async function assertSuccess(response: Response) {
  if (response.ok) return response;
  throw new Error(`${response.url} returned ${response.status}: ${await response.text()}`);
}

/** Signs in as a client does: requests a code, reads it from the email and verifies it. */
export async function signInByEmail(
  apiUrl: string,
  smtpServer: TestSmtpServer,
  email = createUniqueEmail(),
  headers: Record<string, string> = {},
) {
  await assertSuccess(await postJson(`${apiUrl}/auth/code`, { email }, headers));
  const code = smtpServer.readCode(email);
  const response = await assertSuccess(await postJson(`${apiUrl}/auth/verify`, { email, code }));
  const { token, accountId }: VerifyResponse = await response.json();
  return { apiUrl, email, token, accountId, headers: { Authorization: `Bearer ${token}` } };
}

/** Returns an error response's status and code, such as `404 not_found`. */
export async function readFailure(pendingResponse: Response | Promise<Response>) {
  const response = await pendingResponse;
  return `${response.status} ${errorPayloadSchema.parse(await response.json()).error.code}`;
}

export async function postSync(
  { apiUrl, headers }: SignedInAccount,
  request: Partial<SyncRequest> = {},
): Promise<SyncResponse> {
  const body = { since: null, changes: [], ...request };
  return (await assertSuccess(await postJson(`${apiUrl}/sync`, body, headers))).json();
}

export async function pullAllRecords(
  account: SignedInAccount,
  since: string | null = null,
): Promise<unknown[]> {
  const { changes, hasMore, serverTime } = await postSync(account, { since });
  return hasMore ? [...changes, ...(await pullAllRecords(account, serverTime))] : changes;
}

export function putMedia({ apiUrl, headers }: SignedInAccount, key: string, body: BodyInit) {
  const options = { method: "PUT", headers, body, duplex: "half" };
  return fetch(`${apiUrl}/media/${key}`, options);
}
