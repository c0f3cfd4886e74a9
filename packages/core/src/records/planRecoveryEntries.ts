import { getProjectId, type Item, isLiveItem, type SyncRecord } from "@joinery/shared/records";
import { extractEntryContent, type NewEntry } from "./recoveryEntries";

export const MAX_VERSION_COUNT = 20;

export interface RecordChange {
  previous: SyncRecord | undefined;
  current: SyncRecord;
  /** The pulled version that was merged with `previous`. */
  remote?: SyncRecord;
  /** The text that the writing editor saved last. Replacing it makes no version. */
  sessionText?: string;
}

export interface ChangeContext {
  origin: NewEntry["origin"];
  timestamp: string;
  /** The action of an entry for a record that this change deletes. */
  actionId: string;
  /** Set when `current` is a live child of a deleted project. */
  projectDeletion: { actionId: string; isLocal: boolean } | undefined;
  /** The record's `sync_queue.replaced_timestamps`. */
  replacedTimestamps: string | undefined;
}

export function getTextTimestamp(item: Item): string {
  return item.textUpdatedAt ?? item.updatedAt;
}

function hasOtherText(version: SyncRecord | undefined, current: SyncRecord): version is Item {
  return version !== undefined && isLiveItem(version) && version.text !== (current as Item).text;
}

/** False when `change`, in a live project, leaves the record's entries as they are. */
export function canAffectEntries({
  previous,
  current,
  remote,
  sessionText,
}: RecordChange): boolean {
  if (!previous || current.entityType === "audioCache") return false;
  if (previous.deleted !== current.deleted || hasOtherText(remote, current)) return true;
  if (getProjectId(previous) !== getProjectId(current)) return true;
  return hasOtherText(previous, current) && previous.text !== sessionText;
}

/** True when this device never held the text of `remote`. */
function isUnseen(
  remote: Item,
  local: Item,
  entries: readonly NewEntry[],
  replacedTimestamps = "",
): boolean {
  const timestamp = getTextTimestamp(remote);
  const isLocalText = local.deleted
    ? timestamp === getTextTimestamp(local)
    : remote.text === local.text;
  return (
    !isLocalText &&
    !replacedTimestamps.includes(timestamp) &&
    !entries.some(({ text }) => text === remote.text)
  );
}

/** Adds `entry` as the newest, in place of an equal one. Blank text is kept only to revive its item. */
function appendEntry(entries: readonly NewEntry[], entry: NewEntry): readonly NewEntry[] {
  if (entry.actionId === null && entry.text.trim() === "") return entries;
  return [
    ...entries.filter(({ cause, text }) => cause !== entry.cause || text !== entry.text),
    entry,
  ];
}

/** Takes the record out of its deletion. An item's text stays, as a version or a conflict. */
function detachAction(entries: readonly NewEntry[]): readonly NewEntry[] {
  const attached = entries.find(({ actionId }) => actionId !== null);
  const otherEntries = entries.filter((entry) => entry !== attached);
  if (attached?.entityType !== "item") return otherEntries;
  const cause = attached.cause === "deletion" ? "edit" : attached.cause;
  return appendEntry(otherEntries, { ...attached, cause, actionId: null });
}

/**
 * Returns the entries of one record after `change`, oldest first. Unchanged entries keep their
 * identity. At most one has an `actionId`, and only while no list of the app shows the record.
 */
export function planRecoveryEntries(
  storedEntries: readonly NewEntry[],
  { previous, current, remote, sessionText }: RecordChange,
  { origin, timestamp, actionId, projectDeletion, replacedTimestamps }: ChangeContext,
): readonly NewEntry[] {
  let entries = storedEntries;
  function addEntry(version: SyncRecord, cause: NewEntry["cause"], actionId: string | null): void {
    const content = extractEntryContent(version);
    if (entries.some((entry) => entry.actionId !== null && entry.text === content.text)) return;
    const entry = Object.assign(content, {
      cause,
      actionId,
      origin,
      createdAt: timestamp,
      viewedAt: null,
    });
    entries = appendEntry(actionId === null ? entries : detachAction(entries), entry);
  }

  const losesUnsyncedText = origin === "remote" && Boolean(replacedTimestamps);
  if (current.deleted && previous && !previous.deleted)
    addEntry(previous, losesUnsyncedText ? "conflict" : "deletion", actionId);
  else if (hasOtherText(previous, current) && previous.text !== sessionText)
    addEntry(previous, losesUnsyncedText ? "conflict" : "edit", null);
  if (
    hasOtherText(remote, current) &&
    isUnseen(remote, previous as Item, entries, replacedTimestamps)
  )
    addEntry(remote, "conflict", null);

  const currentText = isLiveItem(current) ? current.text : null;
  if (projectDeletion) {
    // The user either made this change, or deleted the project without having seen it.
    const isConflict = replacedTimestamps !== undefined || projectDeletion.isLocal;
    addEntry(current, isConflict ? "conflict" : "deletion", projectDeletion.actionId);
  } else if (!current.deleted) {
    // A version stays, because an editing session can pass through its text.
    entries = detachAction(
      entries.filter(({ cause, text }) => cause === "edit" || text !== currentText),
    );
  }
  const excessVersions = entries
    .filter(({ cause, text }) => cause === "edit" && text !== currentText)
    .slice(0, -MAX_VERSION_COUNT);
  return entries.filter((entry) => !excessVersions.includes(entry));
}
