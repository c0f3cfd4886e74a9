import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { postSync } from "../servers/apiRequests";
import { test } from "./support/apiFixtures";

const BACKGROUND_COLORS = { dark: "rgb(17, 17, 16)", light: "rgb(241, 240, 239)" };

async function expectAccessiblePage(page: Page, colorScheme: "dark" | "light") {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("body")).toHaveCSS("background-color", BACKGROUND_COLORS[colorScheme]);
  await expect(page.locator("script")).toHaveCount(0);
  await expect(page.getByText("until you cancel the subscription")).toBeVisible();
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
}

test("the API's web page deletes an account with the emailed code", async ({ page, apiServer }) => {
  const account = await apiServer.signIn();
  const submitField = async (label: string, value: string) => {
    await page.getByLabel(label).fill(value);
    await page.getByRole("button").click();
  };
  await page.goto(`${apiServer.url}/account/delete`);
  await expectAccessiblePage(page, "light");

  await submitField("email address", account.email);
  await submitField("Code", "12345");
  await expect(page.getByRole("alert")).toHaveText("Enter the six digits from the email.");
  await expectAccessiblePage(page, "light");
  await expectAccessiblePage(page, "dark");

  await submitField("Code", apiServer.smtpServer.readCode(account.email));
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Your account is deleted");
  await expect(postSync(account)).rejects.toThrow("returned 401");
});
