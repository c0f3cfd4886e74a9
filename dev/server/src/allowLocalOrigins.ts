import { Hono } from "hono";
import { cors } from "hono/cors";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Adds CORS for pages served from this machine. The phone app needs none. */
export function allowLocalOrigins(app: Hono): Hono {
  return new Hono()
    .use(
      cors({
        origin: (origin, context) => {
          const localHostnames = [...LOOPBACK_HOSTNAMES, new URL(context.req.url).hostname];
          return localHostnames.includes(URL.parse(origin)?.hostname ?? "") ? origin : null;
        },
        exposeHeaders: ["*"],
        maxAge: 600,
      }),
    )
    .all("*", (context) => app.fetch(context.req.raw, context.env));
}
