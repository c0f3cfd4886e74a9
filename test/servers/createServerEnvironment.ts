import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createTestDatabase } from "./createTestDatabase";
import { startSmtpServer } from "./startSmtpServer";

/** Creates the database, SMTP server and media directory that one deployment uses. */
export async function createServerEnvironment() {
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer();
  const mediaDirectory = await mkdtemp(join(tmpdir(), "joinery-media-"));
  return {
    smtpServer,
    variables: {
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: "Joinery <sign-in@example.com>",
      MEDIA_DIRECTORY: mediaDirectory,
    },
    async dispose() {
      await Promise.all([
        smtpServer.stop(),
        database.drop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
