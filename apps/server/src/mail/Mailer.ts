/** Selects the message's wording. */
export type CodePurpose = "signIn" | "accountDeletion";

export interface CodeMessage {
  email: string;
  code: string;
  purpose: CodePurpose;
  lifetimeMinutes: number;
}

export interface Mailer {
  sendSignInCode(message: CodeMessage): Promise<void>;
}
