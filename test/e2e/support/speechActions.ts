import type { SpeechControlState } from "../../../dev/mobile/src/speech/speechControlState";
import type { AppDriver } from "./AppDriver";

/** Selects the fake engine until the next launch. By default it waits for `advanceWord`. */
export async function selectFakeVoice(
  { page }: AppDriver,
  wordDurationMs: SpeechControlState["wordDurationMs"] = null,
) {
  await page.evaluate(
    `joinery.speechControls.setState({ isFakeForced: true, wordDurationMs: ${wordDurationMs} })`,
  );
}

export async function advanceWord({ page }: AppDriver) {
  await page.evaluate("joinery.speechControls.getState().advanceWord()");
}

export function readSpokenTexts({ page }: AppDriver) {
  return page.evaluate<string[]>("joinery.speechControls.getState().spokenTexts");
}

export const getHighlight = ({ page }: AppDriver) =>
  page.getByTestId("highlight").filter({ visible: true });
export const getPlayer = ({ page }: AppDriver) => page.getByRole("region", { name: "Player" });
export const getDocument = ({ page }: AppDriver) =>
  page.getByRole("region", { name: "Preview text" });
