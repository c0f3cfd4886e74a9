import { randomUUID } from "node:crypto";
import type { VerifyResponse } from "@joinery/shared/authPayloads";
import type { TestSmtpServer } from "./startSmtpServer";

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

export async function assertSuccess(response: Response) {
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
  return { email, token, accountId, headers: { Authorization: `Bearer ${token}` } };
}
