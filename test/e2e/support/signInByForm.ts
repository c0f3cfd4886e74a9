import { expect } from "@playwright/test";
import type { TestServer } from "../../servers/startTestServer";
import type { AppDriver } from "./AppDriver";

/** Fills in both steps of the open sign-in screen, with the code that the SMTP server received. */
export async function signInByForm(app: AppDriver, apiServer: TestServer, email: string) {
  await app.getField("Email address").fill(email);
  await app.tap("Send code");
  await expect(app.getField("Six-digit code")).toBeFocused();
  await app.getField("Six-digit code").fill(apiServer.smtpServer.readCode(email));
}
