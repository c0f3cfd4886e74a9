import { launchWithHiddenProject, PASSCODE } from "@joinery/test/support/launchLockApp";
import { expect, it } from "vitest";

it("obscures the snapshot only while unlocked", async () => {
  const { lock, appSwitcher } = await launchWithHiddenProject();
  await lock.unlockWithPasscode(PASSCODE);
  lock.lockNow();
  expect(appSwitcher.setSnapshotObscured.mock.calls).toEqual([[true], [false]]);
});

it("keeps it obscured after a lock in the background, until the app returns", async () => {
  const { lock, appSwitcher, setForeground } = await launchWithHiddenProject();
  await lock.unlockWithPasscode(PASSCODE);
  setForeground(false);
  lock.lockNow();
  expect(appSwitcher.setSnapshotObscured).toHaveBeenLastCalledWith(true);
  setForeground(true);
  expect(appSwitcher.setSnapshotObscured).toHaveBeenLastCalledWith(false);
});
