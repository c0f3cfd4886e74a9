import { EventEmitter } from "node:events";

export const isAndroid = process.env.EXPO_OS === "android";

/** The event methods of a native module. */
export function createEventSource() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    emit: (eventName: string, event?: unknown) => emitter.emit(eventName, event),
    removeAllListeners: (...eventName: [string?]) => emitter.removeAllListeners(...eventName),
    addListener(eventName: string, listener: (event: unknown) => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
}
