import { ApiError } from "@joinery/api-client/ApiError";
import type { AuthClient } from "@joinery/api-client/AuthClient";
import type { NetworkStatus } from "@joinery/platform/networkStatus";
import { codeRequestSchema, verifyRequestSchema } from "@joinery/shared/authPayloads";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { z } from "zod";
import type { Logger } from "../common/createLogger";
import { UserError } from "../common/UserError";
import type { DataOwner } from "../session/session";
import { describeRequestError } from "../sync/syncMessages";

export interface VerifiedAccount extends DataOwner {
  token: string;
}

interface AuthGatewayDependencies {
  authClient: AuthClient;
  networkStatus: NetworkStatus;
  logger: Logger;
}

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(String(result.error.issues[0]?.message));
  return result.data;
}

/** Calls the account endpoints, and reports invalid input and failures as `UserError`. */
export class AuthGateway {
  constructor(private readonly dependencies: AuthGatewayDependencies) {}

  async requestCode(email: string): Promise<void> {
    const input = parseInput(codeRequestSchema, { email });
    await this.dependencies.authClient.requestCode(input.email).catch(this.throwUserError);
  }

  async verifyCode(email: string, code: string): Promise<VerifiedAccount> {
    const input = parseInput(verifyRequestSchema, { email, code });
    try {
      const response = await this.dependencies.authClient.verifyCode(input.email, input.code);
      return { ...response, email: input.email };
    } catch (error) {
      if (error instanceof ApiError && (error.status === 400 || error.status === 401))
        throw new UserError("That code is wrong or has expired. Check it, or send a new one.");
      return this.throwUserError(error);
    }
  }

  async deleteAccount(token: string): Promise<void> {
    const { authClient, networkStatus } = this.dependencies;
    if (!networkStatus.isOnline())
      throw new UserError("You're offline, so your account wasn't deleted.");
    await authClient.deleteAccount(token).catch((cause: unknown) => {
      // Only a 4xx status proves that the request had no effect.
      if (cause instanceof ApiError && cause.status && cause.status < 500)
        this.throwUserError(cause);
      throw new UserError(
        "The server didn't confirm it, so your account may or may not be deleted. Your projects are still on this device. Try again.",
        { cause },
      );
    });
  }

  /** Does not wait, so that signing out works offline. A token that is not revoked expires unused. */
  revokeToken(token: string): void {
    const { authClient, logger } = this.dependencies;
    authClient.revokeToken(token).catch((error) => logger.warn("Token revocation failed", error));
  }

  private readonly throwUserError = (cause: unknown): never => {
    if (cause instanceof ApiError && cause.status === 429) {
      const delay = formatDistanceStrict(0, cause.retryAfterMs ?? 60_000, {
        roundingMethod: "ceil",
      });
      throw new UserError(`Too many attempts. Try again in ${delay}.`, { cause });
    }
    const isOnline = this.dependencies.networkStatus.isOnline();
    throw new UserError(describeRequestError(cause, isOnline), { cause });
  };
}
