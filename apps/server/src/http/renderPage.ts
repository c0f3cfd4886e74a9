import { hash } from "node:crypto";
import { html, raw } from "hono/html";

export type HtmlContent = ReturnType<typeof html>;

/** The app's colors, radii and type sizes, from LOOK.md. */
const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f1f0ef; --card: #ffffff; --border: #e2e1de; --field-border: #82827c;
  --text: #21201c; --secondary: #63635e; --primary: #007a69; --danger: #ce2c31; --on-fill: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #111110; --card: #222221; --border: #31312e; --field-border: #7c7b74;
    --text: #eeeeec; --secondary: #b5b3ad; --primary: #0bd8b6; --danger: #ff9592; --on-fill: #0d1514;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem / 1.5 Inter, system-ui, sans-serif;
}
main { display: grid; gap: 16px; max-width: 32rem; margin: auto; padding: clamp(24px, 6vw, 64px) 16px; }
header { display: flex; align-items: center; gap: 10px; font-size: 1.0625rem; font-weight: 600; }
h1 { font-size: 1.625rem; line-height: 1.2; }
h2 { font-size: inherit; }
h2:not(:first-child) { margin-top: 12px; }
p { color: var(--secondary); }
strong, label, h2 { color: var(--text); font-weight: 600; }
section, form { background: var(--card); border: 1px solid var(--border); border-radius: 16px; padding: 16px; }
form { display: grid; gap: 8px; }
input, button { width: 100%; min-height: 48px; padding: 8px 12px; border-radius: 10px; font: inherit; font-size: 1.0625rem; }
input { border: 1px solid var(--field-border); background: none; color: inherit; }
input[aria-invalid="true"] { border-color: var(--danger); }
button { margin-top: 8px; border: 0; background: var(--primary); color: var(--on-fill); font-weight: 600; cursor: pointer; }
button.destructive { background: var(--danger); }
button:active, a:active { opacity: 0.7; }
a { justify-self: center; padding: 11px; color: var(--primary); font-weight: 600; text-align: center; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
[role="alert"] { color: var(--danger); }
[role="alert"]:empty { display: none; }
`;

export const PAGE_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": [
    "default-src 'none'",
    `style-src 'sha256-${hash("sha256", STYLESHEET, "base64")}'`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
};

export function renderPage(title: string, content: HtmlContent): HtmlContent {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – Joinery</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <svg width="32" height="32" viewBox="0 0 1024 1024" aria-hidden="true">
              <rect width="1024" height="1024" rx="240" fill="#007a69" />
              <path
                d="M232 332h120c130 0 110 180 240 180M232 692h120c130 0 110-180 240-180M232 512h560"
                fill="none" stroke="#fff" stroke-width="76" stroke-linecap="round"
              />
            </svg>
            Joinery
          </header>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
