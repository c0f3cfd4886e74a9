import { createPremiumDevice } from "./mocks/createDevice";
import { isAndroid } from "./mocks/nativeModule";
import { importInNode, launchApp, openNewProject } from "./support/launchApp";

it("opens every route from a link", async () => {
  const app = await launchApp(createPremiumDevice());
  const projectId = await openNewProject(app, ["# Title\n\n| a |\n| - |\n| %{Name} |", "黒猫 %d"]);
  const [item] = app.services.itemCache.store.getState()[projectId];
  const { listRoutes } = await importInNode("e2e/support/listRoutes");
  const routes = listRoutes({ projectId, itemId: item.id }).filter((route) => !route.includes("?"));
  const headings = new Set();
  for (const route of routes) {
    await app.goHome();
    await app.openLink(`${route}?itemId=${item.id}`);
    await app.waitFor(() => expect(app.screen.queryAllByRole("progressbar")).toEqual([]));
    for (const { children } of await app.screen.findAllByRole("heading")) headings.add(children[0]);
    expect(headings).not.toContain("Joinery can't continue");
  }
  expect([...headings]).toEqual(
    expect.arrayContaining(["Settings", "Joinery Premium", "Translate", "Privacy"]),
  );

  await app.openLink(`/projects/${projectId}`);
  expect(app.screen.queryByRole("heading", { name: "Projects" })).toBeNull();
  app.device.setScreenSize(1180, 820);
  await app.findHeading("Projects");
  await app.findButton("Copy output");
});

it("copies the ticked items with a field filled in, and has them after a relaunch", async () => {
  const texts = ['Dear %{Name}, --seed "a"', "left out", "黒猫 🌙"];
  const app = await launchApp();
  await app.tap("New project");
  await app.fillField("Title", "Replies");
  await app.tap("Create project");
  await app.tap("Add item");
  for (const text of texts) {
    await app.waitFor(() => expect(app.screen.getByLabelText("Item text").props.value).toBe(""));
    await app.fillField("Item text", text);
    // The verbatim-input module turns off smart quotes and dashes for this prop.
    expect(app.screen.getByLabelText("Item text").props.smartInsertDelete).toBe(false);
    await app.tap(text === texts.at(-1) ? "Done" : "Add another");
  }
  await app.layOutLists();
  await app.tap("left out", "checkbox");
  await app.tap("Copy output");
  await app.fillField("Name", "Ada");
  await app.tap("Copy output");
  await app.waitFor(() => expect(app.device.clipboard.text).toBe('Dear Ada, --seed "a"\n黒猫 🌙'));

  const relaunchedApp = await launchApp(app.device);
  await relaunchedApp.tap(/Replies/, "link");
  await relaunchedApp.screen.findByRole("checkbox", { name: "left out", checked: false });
  for (const text of texts) await relaunchedApp.findButton(`Edit ${text}`);
});

it("shares once per double tap, counts only completed shares, and copies after an unanswered one", async () => {
  const app = await launchApp();
  const { dialog } = app.device.textSharing;
  await openNewProject(app, ["A", "B"]);
  const button = await app.findButton("Share");
  for (const { nativeEvent, answer } of [
    { nativeEvent: { pageX: 200, pageY: 700 }, answer: "activityCanceled" },
    { nativeEvent: { pageX: 200, pageY: 700 }, answer: "dismissed" },
    // A screen reader's press has no position.
    { nativeEvent: {}, answer: "completed" },
  ]) {
    await app.waitForDoubleTapTimeout();
    await app.act(() => {
      button.props.onClick({ nativeEvent });
      button.props.onClick({ nativeEvent });
    });
    await app.answerDialog(dialog, answer);
  }
  expect(dialog.requests).toEqual(["A\nB", "A\nB", "A\nB"]);
  await app.tap("Copy output");
  await app.screen.findByText("Copied");
  expect(app.device.clipboard.text).toBe("A\nB");
  // Android reports every share as completed.
  expect(app.services.planPolicy.getRemainingCopyCount()).toBe(isAndroid ? 6 : 8);
});

function ObservedField({ sheetRef }) {
  sheetRef.current = require("@gorhom/bottom-sheet").useBottomSheetInternal();
  const { TextField } = require("@/components/TextField");
  return require("react").createElement(TextField, { label: "Field" });
}

it("keeps a sheet's field above a keyboard that was already open, also after a rotation", async () => {
  const app = await launchApp();
  const { DeviceEventEmitter, ScrollView } = require("react-native");
  const { createElement } = require("react");
  const { Sheet } = require("@/components/sheet/Sheet");
  const { openSheet } = require("@/components/sheet/sheetStore");
  const sheetRef = { current: undefined };
  const getKeyboardHeight = () => sheetRef.current.animatedKeyboardState.get().height;

  function showKeyboard(height: number, screenHeight: number) {
    const event = { endCoordinates: { height, screenY: screenHeight - height } };
    if (!isAndroid) DeviceEventEmitter.emit("keyboardWillShow", event);
    DeviceEventEmitter.emit("keyboardDidShow", event);
  }

  showKeyboard(336, 844);
  await app.act(() =>
    openSheet(createElement(Sheet, { title: "Test" }, createElement(ObservedField, { sheetRef }))),
  );
  await app.fireEvent(app.screen.getByLabelText("Field"), "focus", { nativeEvent: { target: 1 } });
  await app.waitFor(() => expect(getKeyboardHeight()).toBe(336));
  app.device.setScreenSize(844, 390);
  showKeyboard(200, 390);
  await app.waitFor(() => expect(getKeyboardHeight()).toBe(200));

  // Android's ScrollView reveals the focused field by itself.
  const target = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500) };
  await app.fireEvent(app.screen.getByLabelText("Test"), "focus", { target });
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(isAndroid ? [] : [[{ y: 400 }]]);
});
