import type { ServerResponse } from "node:http";
import { isIPv4, type Socket } from "node:net";
import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import ipaddr from "ipaddr.js";
import proxyAddress from "proxy-addr";
import {
  AdmissionController,
  type AdmissionLimits,
  DEFAULT_ADMISSION_LIMITS,
  type RequestLease,
} from "./AdmissionController";

declare module "hono" {
  interface ContextVariableMap {
    lease: RequestLease;
  }
}

export interface AdmissionSettings {
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  admissionLimits?: AdmissionLimits;
}

/** Returns an IPv4 address unchanged, and the /64 of an IPv6 address, which one host controls. */
function getNetwork(address: string): string {
  if (isIPv4(address)) return address;
  if (!ipaddr.isValid(address)) return "unknown";
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(":")
    : parsedAddress.toString();
}

/** An unread response stays in memory, so the lease lasts until it is sent or the socket closes. */
function releaseAfterResponse(lease: RequestLease, socket: Socket, outgoing: ServerResponse): void {
  const releaseLease = (): void => {
    socket.off("close", releaseLease);
    outgoing.off("finish", releaseLease);
    lease.releaseResources();
  };
  // Pipelined requests share `socket`, so they can exceed the default listener limit.
  socket.setMaxListeners(0).on("close", releaseLease);
  outgoing.on("finish", releaseLease);
  if (socket.destroyed) releaseLease();
}

/** Sets the `lease` variable, or responds with 429 or 503. */
export function admitRequests({
  trustedProxies = [],
  admissionLimits,
}: AdmissionSettings = {}): MiddlewareHandler {
  const controller = new AdmissionController(admissionLimits);
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  return async (context, next) => {
    const { incoming, outgoing } = context.env as HttpBindings;
    const { socket } = incoming;
    const lease = controller.admitRequest(getNetwork(proxyAddress(incoming, isTrustedProxy)));
    context.set("lease", lease);
    try {
      await next();
    } finally {
      releaseAfterResponse(lease, socket, outgoing);
    }
  };
}

/**
 * Returns a listener that closes a network's excess connections. It bounds the memory of those
 * without a lease: idle ones, and those that still send a refused body.
 */
export function admitConnections({
  trustedProxies = [],
  admissionLimits = DEFAULT_ADMISSION_LIMITS,
}: AdmissionSettings): (socket: Socket) => void {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  const socketsByNetwork = new Map<string, Set<Socket>>();
  return (socket) => {
    const { remoteAddress = "" } = socket;
    if (isTrustedProxy(remoteAddress, 0)) return;
    const network = getNetwork(remoteAddress);
    const sockets = socketsByNetwork.get(network) ?? new Set();
    socketsByNetwork.set(network, sockets.add(socket));
    socket.once("close", () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByNetwork.delete(network);
    });
    if (sockets.size > admissionLimits.networkConnectionCount) socket.destroy();
  };
}
