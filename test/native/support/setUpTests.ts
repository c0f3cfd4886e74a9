import "react-native-gesture-handler/jestSetup";
import { stopProcess, takeLogMessages } from "./launchApp";

// These libraries publish their own mocks.
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// The test renderer creates no native views.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  dispatchCommand() {},
  findNodeHandle: (instance: unknown) => (instance ? 1 : null),
}));
// These connect to the development server.
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

// Hermes lacks these, and libraries choose their code by them.
for (const name of ["Buffer", "crypto", "CompressionStream", "DecompressionStream"])
  Object.defineProperty(globalThis, name, { value: undefined });
for (const name of ["DisplayNames", "RelativeTimeFormat", "Segmenter"])
  Reflect.deleteProperty(Intl, name);

// To find a native module's mock, jest-expo reads the source file of every stack frame.
Error.stackTraceLimit = 10;

// Services update the screens from their own tasks, outside `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

jest.spyOn(console, "error").mockReturnValue();
jest.spyOn(console, "warn").mockReturnValue();

afterEach(async () => {
  await stopProcess();
  // react-native-draggable-flatlist uses InteractionManager.
  expect(takeLogMessages().filter((text) => !text.startsWith("InteractionManager"))).toEqual([]);
});
