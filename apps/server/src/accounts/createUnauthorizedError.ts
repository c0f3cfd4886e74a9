import { HttpError } from "../common/HttpError";

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, "unauthorized", "The bearer token is missing, invalid or expired", {
    "WWW-Authenticate": "Bearer",
  });
}
