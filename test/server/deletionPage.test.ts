import { afterAll, expect, it } from "vitest";
import { createUniqueEmail, postJson, postSync } from "../servers/apiRequests";
import { startTestServer } from "../servers/startTestServer";

const server = await startTestServer();
afterAll(() => server.stop());

async function submitForm(fields) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/account/delete`, { method: "POST", body });
  return `${response.status} ${await response.text()}`;
}

it("deletes the account only with the emailed code, which works once", async () => {
  const account = await server.signIn();
  const { email } = account;
  await submitForm({ email: ` ${email.toUpperCase()}` });
  const code = server.smtpServer.readCode(email);
  expect(server.smtpServer.messages.at(-1).source).toContain("account deletion code");

  for (const wrongCode of ["", code === "000000" ? "000001" : "000000"]) {
    expect(await submitForm({ email, code: wrongCode })).toMatch(/^400 .*Enter your code/s);
  }
  await postSync(account);
  expect(await submitForm({ email, code })).toMatch(/^200 .*is deleted.*subscription continues/s);
  await expect(postSync(account)).rejects.toThrow("returned 401");
  expect(await submitForm({ email, code })).toMatch(/^400 .*already used/s);
});

it("reveals a missing account only after the code, and creates none", async () => {
  const { email: knownEmail } = await server.signIn();
  const email = createUniqueEmail();
  const knownPage = await submitForm({ email: knownEmail });
  expect(await submitForm({ email })).toBe(knownPage.replaceAll(knownEmail, email));

  expect(await submitForm({ email, code: server.smtpServer.readCode(email) })).toContain(
    "No account found",
  );
  const { rowCount } = await server.database.pool.query("SELECT FROM accounts WHERE email = $1", [
    email,
  ]);
  expect(rowCount).toBe(0);
});

it("shares the sign-in limits", async () => {
  const email = createUniqueEmail();
  for (let index = 0; index < 5; index += 1) await postJson(`${server.url}/auth/code`, { email });

  expect(await submitForm({ email })).toMatch(/^429 .*Try again in 60 minutes/s);
});

it.each([{}, { code: "123456" }])("escapes the address in the form with %j", async (fields) => {
  const page = await submitForm({ email: '"><script>alert(1)</script>', ...fields });

  expect(page).toContain("&quot;&gt;&lt;script&gt;");
  expect(page).not.toContain("<script");
});
