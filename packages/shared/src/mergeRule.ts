interface Version {
  /** Canonical ISO timestamp, as `syncRecordSchema` produces it. */
  updatedAt: string;
}

/** Last write wins by `updatedAt`. On a tie the version stored on the server wins. */
export function doesClientVersionWin(clientVersion: Version, serverVersion: Version): boolean {
  return clientVersion.updatedAt > serverVersion.updatedAt;
}
