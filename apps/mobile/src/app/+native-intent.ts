import { isShareUrl } from "@/adapters/capture/shareReceiver";

export function redirectSystemPath({ path }: { path: string }): string {
  return isShareUrl(path) ? "/warehouse" : path;
}
