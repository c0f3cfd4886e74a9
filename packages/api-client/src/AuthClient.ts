import { type VerifyResponse, verifyResponseSchema } from "@joinery/shared/authPayloads";
import { type HttpClient, parseResponseBody } from "./createHttpClient";
import { sendRequest } from "./sendRequest";

export class AuthClient {
  constructor(private readonly httpClient: HttpClient) {}

  async requestCode(email: string): Promise<void> {
    await sendRequest(this.httpClient, { method: "POST", url: "/auth/code", data: { email } });
  }

  async verifyCode(email: string, code: string): Promise<VerifyResponse> {
    const config = { method: "POST", url: "/auth/verify", data: { email, code } };
    return parseResponseBody(verifyResponseSchema, await sendRequest(this.httpClient, config));
  }

  async revokeToken(token: string): Promise<void> {
    await sendRequest(this.httpClient, { method: "POST", url: "/auth/logout" }, { token });
  }

  async deleteAccount(token: string): Promise<void> {
    await sendRequest(this.httpClient, { method: "DELETE", url: "/account" }, { token });
  }
}
