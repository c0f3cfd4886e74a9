import { ApiError, isServerBusy, isUnauthorized } from "@joinery/api-client/ApiError";
import type { EntityType } from "@joinery/shared/records";
import { getUserMessage } from "../common/UserError";
import type { RejectionReason } from "../records/syncQueue";
import { SESSION_ENDED_MESSAGE } from "../session/session";

export const SERVER_OUTDATED_MESSAGE = "The server needs an update.";

const ENTITY_LABELS: Record<EntityType, string> = {
  project: "A project",
  item: "An item",
  projectImage: "An image",
  savedSelection: "A saved selection",
  dictEntry: "A dictionary entry",
  audioCache: "Saved audio",
};

const REJECTION_CAUSES: Record<RejectionReason, string> = {
  invalid_record: "the server couldn't read it",
  future_timestamp: "this device's date and time are ahead",
  quota_exceeded: "your account is full",
  too_large: "it is too large for the server",
};

export function describeRejection(entityType: EntityType, reason: RejectionReason): string {
  return `${ENTITY_LABELS[entityType]} wasn't synced because ${REJECTION_CAUSES[reason]}.`;
}

/** Describes a failed sync or account request in the user's words. */
export function describeRequestError(error: unknown, isOnline: boolean): string {
  if (!(error instanceof ApiError)) return getUserMessage(error);
  if (error.status === undefined && !isOnline) return "You're offline.";
  if (error.code === "network") return "Couldn't reach the server.";
  if (error.code === "timeout") return "The server took too long to answer.";
  if (error.code === "unsupported_protocol_version") return SERVER_OUTDATED_MESSAGE;
  if (isUnauthorized(error)) return SESSION_ENDED_MESSAGE;
  if (isServerBusy(error)) return "The server is busy right now.";
  return "The server had a problem.";
}

export function describeTransferError(error: unknown, isOnline: boolean): string {
  const summary = "Some images or audio weren't synced";
  if (error instanceof ApiError && error.code === "quota_exceeded")
    return `${summary} because your account is full.`;
  if (error instanceof ApiError && error.status === 413)
    return `${summary} because they are too large.`;
  return `${summary}. ${describeRequestError(error, isOnline)}`;
}
