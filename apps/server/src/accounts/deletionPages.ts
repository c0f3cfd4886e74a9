import { html } from "hono/html";
import { type HtmlContent, renderPage } from "../http/renderPage";
import { CODE_LIFETIME_MINUTES } from "./SignInCodeService";

const REMAINING_DATA_NOTES = html`
  <h2>A subscription continues</h2>
  <p>
    Deleting an account doesn't cancel Premium. You keep paying until you cancel the subscription in
    the App Store or Google Play.
  </p>
  <h2>Your devices keep their projects</h2>
  <p>To remove that copy too, uninstall Joinery from each device.</p>
`;

export function renderEmailPage(email: string, errorMessage = ""): HtmlContent {
  return renderPage(
    "Delete your account",
    html`
      <p>
        This permanently deletes your email address and everything you synced from our server:
        projects, items, images, dictionary entries and audio.
      </p>
      <section>${REMAINING_DATA_NOTES}</section>
      <form method="post">
        <label for="email">Your account's email address</label>
        <input
          id="email" name="email" type="email" value="${email}" autocomplete="email" maxlength="254"
          required aria-invalid="${String(errorMessage !== "")}" aria-describedby="error"
        />
        <p id="error" role="alert">${errorMessage}</p>
        <p>Nothing is deleted until you enter the code we send you.</p>
        <button>Email me a code</button>
      </form>
    `,
  );
}

export function renderCodePage(email: string, errorMessage = ""): HtmlContent {
  return renderPage(
    "Enter your code",
    html`
      <p>
        We sent a six-digit code to <strong>${email}</strong>. It expires in
        ${CODE_LIFETIME_MINUTES} minutes.
      </p>
      <form method="post">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">Code</label>
        <input
          id="code" name="code" inputmode="numeric" autocomplete="one-time-code" autofocus
          required aria-invalid="${String(errorMessage !== "")}" aria-describedby="error"
        />
        <p id="error" role="alert">${errorMessage}</p>
        <p>Your account and everything in it will be deleted right away. This can't be undone.</p>
        <button class="destructive">Delete my account</button>
      </form>
      <section>${REMAINING_DATA_NOTES}</section>
      <a href="delete">Get a new code or change the address</a>
    `,
  );
}

export function renderResultPage(email: string, isDeleted: boolean): HtmlContent {
  const summary = isDeleted
    ? html`We deleted <strong>${email}</strong> and everything it synced. Your devices no longer sync.`
    : html`<strong>${email}</strong> has no Joinery account, so there is nothing to delete.`;
  return renderPage(
    isDeleted ? "Your account is deleted" : "No account found",
    html`
      <p>${summary}</p>
      <section>${REMAINING_DATA_NOTES}</section>
      ${!isDeleted && html`<a href="delete">Try another address</a>`}
    `,
  );
}
