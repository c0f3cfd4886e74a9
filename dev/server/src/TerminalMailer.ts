import type { Mailer } from "@joinery/server/mail/Mailer";

interface SignInCode {
  email: string;
  code: string;
}

/** Prints each sign-in code instead of sending it, and keeps the last one for the dev panel. */
export class TerminalMailer implements Mailer {
  lastCode: SignInCode | null = null;

  async sendSignInCode({ email, code }: SignInCode): Promise<void> {
    this.lastCode = { email, code };
    console.log(`Sign-in code for ${email}: ${code}`);
  }
}
