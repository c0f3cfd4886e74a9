import { expect, it } from "vitest";
import { readConfiguration } from "./readConfiguration";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgresql://user:password@db.example.com/joinery",
  SMTP_URL: "smtps://user:password@mail.example.com",
  MAIL_FROM: "Joinery <sign-in@example.com>",
  MEDIA_DIRECTORY: "media",
};

it("applies defaults to unset and empty variables", () => {
  expect(readConfiguration({ ...REQUIRED_VARIABLES, PORT: "" })).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: "127.0.0.1",
    PORT: 8787,
    TRUSTED_PROXIES: [],
    LOG_LEVEL: "info",
  });
});

it("parses numbers and lists", () => {
  const variables = { ...REQUIRED_VARIABLES, PORT: "80\r", TRUSTED_PROXIES: "10.0.0.0/8, ::1," };

  expect(readConfiguration(variables)).toMatchObject({
    PORT: 80,
    TRUSTED_PROXIES: ["10.0.0.0/8", "::1"],
  });
});

it("names every missing variable", () => {
  expect(() => readConfiguration({})).toThrow(
    "DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; MEDIA_DIRECTORY is required",
  );
});

it.each([
  { name: "DATABASE_URL", input: "mysql://user:password@db.example.com" },
  { name: "DATABASE_POOL_SIZE", input: "1.5" },
  { name: "SMTP_URL", input: "mail.example.com:25" },
  { name: "MAIL_FROM", input: "Joinery" },
  { name: "PORT", input: "http" },
  { name: "PORT", input: "70000" },
  { name: "TRUSTED_PROXIES", input: "proxy.example.com" },
  { name: "LOG_LEVEL", input: "verbose" },
])("names $name and omits its value $input", ({ name, input }) => {
  const readInvalidConfiguration = () =>
    readConfiguration({ ...REQUIRED_VARIABLES, [name]: input });

  expect(readInvalidConfiguration).toThrow(`${name} must`);
  expect(readInvalidConfiguration).not.toThrow(input);
});
