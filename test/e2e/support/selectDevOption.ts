import { expect } from "@playwright/test";
import type { AppDriver } from "./AppDriver";

/** Selects the dev panel's radio button named `label`. */
export async function selectDevOption(app: AppDriver, label: string) {
  const panel = app.page.getByRole("dialog", { name: "Dev panel" });
  const option = panel.getByRole("radio", { name: label, exact: true });
  await app.tap("Dev panel");
  await option.click();
  await expect(option).toBeChecked();
  await app.tap("Done");
  await expect(panel).toBeHidden();
}
