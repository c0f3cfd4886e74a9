import { format } from "node:util";
import type { ServiceGraph } from "@joinery/core/createServices";
import { createDevice, type Device } from "../mocks/createDevice";
import type { Dialog } from "../mocks/dialogs";

type TestingLibrary = typeof import("@testing-library/react-native/pure");

export type App = Awaited<ReturnType<typeof launchApp>>;

const cleanups: (() => unknown)[] = [];

/** Unmounts the app and removes its listeners and timers. */
export async function stopProcess() {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
}

/** Replaces the module registry with an empty one whose native modules belong to `device`. */
export async function resetModules(device = createDevice()) {
  await stopProcess();
  jest.resetModules();
  device.installModules();
  const originalSetTimeout = setTimeout;
  const timers: ReturnType<typeof setTimeout>[] = [];
  // Testing Library would take a `jest.spyOn` here for legacy fake timers.
  globalThis.setTimeout = (...values) => timers[timers.push(originalSetTimeout(...values)) - 1];
  cleanups.push(() => {
    device.events.removeAllListeners();
    for (const timer of timers) clearTimeout(timer);
    globalThis.setTimeout = originalSetTimeout;
  });
  return device;
}

/** Evaluates the production entry point and mounts nothing, as a background launch does. */
export async function startProcess(device: Device) {
  await resetModules(device);
  const registerRootComponent = jest.fn();
  jest.doMock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent }));
  require("../../../apps/mobile/index");
  const rootElement = registerRootComponent.mock.lastCall[0]();
  const loadServices: () => Promise<ServiceGraph> = rootElement.props.loadServices;
  return { rootElement, loadServices };
}

/** Mounts the production entry point. Elements are located by role and accessible name. */
export async function launchApp(device = createDevice()) {
  const { rootElement, loadServices } = await startProcess(device);
  const { act, cleanup, configure, fireEvent, render, waitFor }: TestingLibrary =
    require("@testing-library/react-native/pure");
  configure({ asyncUtilTimeout: 15_000 });
  const services = await loadServices();
  const screen = await render(rootElement);
  cleanups.push(cleanup);
  await screen.findAllByRole("heading");
  const findButton = (name: string | RegExp) => screen.findByRole("button", { name });
  const { usePressStore } = require("@/lib/pressStore");
  const waitForDoubleTapTimeout = () =>
    waitFor(() => expect(usePressStore.getState().recentPress).toBeUndefined());

  return {
    act,
    device,
    services,
    screen,
    waitFor,
    fireEvent,
    findButton,
    findHeading: (name: string | RegExp) => screen.findByRole("heading", { name }),
    openLink: (path: string) => act(() => device.openUrl(`joinery://${path}`)),
    goHome: () => act(() => require("expo-router").router.dismissTo("/")),
    /** As when Android recreates the activity, or iOS reconnects the scene, in the same process. */
    async remount() {
      await screen.rerender({ ...rootElement, key: "remounted" });
      await screen.findAllByRole("heading");
    },
    /** A list renders the rows added after its mount only once it knows its size. */
    async layOutLists() {
      const layout = { x: 0, y: 0, width: 390, height: 600 };
      for (const list of screen.container.queryAll(({ props }) => props.getItemCount)) {
        await fireEvent(list, "layout", { nativeEvent: { layout } });
        await fireEvent(list, "contentSizeChange", layout.width, layout.height);
      }
    },
    waitForDoubleTapTimeout,
    async tap(name: string | RegExp, role = "button") {
      await waitForDoubleTapTimeout();
      const element = await screen.findByRole(role, { name, disabled: false });
      await fireEvent.press(element, { nativeEvent: { pageX: 100, pageY: 100 } });
    },
    async fillField(label: string, text: string) {
      await fireEvent.changeText(await screen.findByLabelText(label), text);
    },
    async answerDialog(dialog: Dialog, answer?: unknown) {
      await waitFor(() => expect(dialog.isOpen()).toBe(true));
      await act(() => dialog.submitAnswer(answer));
    },
  };
}

/** Creates a project through the services and opens it. Returns its id. */
export async function openNewProject(app: App, texts: string[], title = "Test") {
  const projectId = await app.services.projects.createProject(title);
  await app.services.items.addItems(projectId, texts);
  await app.openLink(`/projects/${projectId}`);
  await app.findButton("Add item");
  return projectId;
}

/** Returns and clears the logged errors and warnings. Any that remain fail the test. */
export function takeLogMessages() {
  return [console.error, console.warn].flatMap((method) =>
    jest
      .mocked(method)
      .mock.calls.splice(0)
      .map((values) => format(...values)),
  );
}

/** Loads a module of the test workspace in plain Node, without the phone's globals and mocks. */
export function importInNode(path: string) {
  const nodeRequire = process.getBuiltinModule("node:module").createRequire(__filename);
  return nodeRequire("tsx/esm/api").tsImport(`../../${path}.ts`, __filename);
}
