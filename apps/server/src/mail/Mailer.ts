interface SignInCodeMessage {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
