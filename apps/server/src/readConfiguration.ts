import proxyAddress from "proxy-addr";
import { z } from "zod";

function areValidProxies(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

const configurationSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1_000).optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, "must contain an email address"),
  MEDIA_DIRECTORY: z.string(),
  HOST: z.string().default("127.0.0.1"),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(areValidProxies, "must be a comma-separated list of IP addresses or CIDR ranges")
    .default([]),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    )
    .default("info"),
});

/** Throws an error that names each invalid variable. It omits values, which can hold passwords. */
export function readConfiguration(
  environment: NodeJS.ProcessEnv,
): z.output<typeof configurationSchema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = configurationSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${variables[name] === undefined ? "is required" : message}`;
  });
  throw new Error([...new Set(problems)].join("; "));
}
