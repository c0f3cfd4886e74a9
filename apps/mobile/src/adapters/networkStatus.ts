import { EventEmitter } from "@joinery/core/common/EventEmitter";
import type { NetworkStatus } from "@joinery/platform/networkStatus";
import NetInfo from "@react-native-community/netinfo";

export function createNetworkStatus(): NetworkStatus {
  const changes = new EventEmitter<boolean>();
  let isOnline = true;
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    changes.emit(isOnline);
  });
  return { isOnline: () => isOnline, subscribe: (listener) => changes.subscribe(listener) };
}
