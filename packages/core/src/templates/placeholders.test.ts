import { resolveTemplate } from "@joinery/test/support/resolveTemplate";
import { describe, expect, it, vi } from "vitest";

describe("short tokens", () => {
  it.each([
    "60%Cotton 40%Linen. Logs are in %TEMP%",
    "cd %TEMP%",
    "%HOMEDRIVE%%HOMEPATH%",
    "%ProgramFiles(x86)%%CD%%PATH_2%",
    "https://%DATACENTER%%DOMAIN%/",
    "LIKE '%London%'",
    "%timeit f()",
    "%dth",
    "100%Décontracté",
    "100%Décontracté %Ďakujem".normalize("NFD"),
    "80% fog, %z, zoom 150%",
    "th%C3%A9 %E3%81%AB%D1%87",
    "https://example.com/%D1?q=%da and %da",
  ])("leaves %j unchanged", (input) => {
    expect(resolveTemplate(input)).toBe(input);
  });

  it.each([
    { input: "%{d}st", expected: "1st" },
    { input: "%d番", expected: "1番" },
    { input: "%dº", expected: "1º" },
    { input: "%d_%C", expected: "1_1" },
    { input: "%%d", expected: "%d" },
    { input: "%%{Name}", expected: "%{Name}" },
    { input: "%TEMP%%d", expected: "%TEMP%1" },
    { input: "50%OFFセール%D", expected: "50%OFFセールJan 8, 2027" },
    { input: "%E3%81%AB%d", expected: "%E3%81%AB1" },
    { input: "https://example.com/m%FC%d", expected: "https://example.com/m%FC1" },
  ])("resolves $input", ({ input, expected }) => {
    expect(resolveTemplate(input)).toBe(expected);
  });

  it.each([
    { locale: "en-US", uses24HourClock: true, expected: "15:04" },
    { locale: "en-US", uses24HourClock: undefined, expected: "3:04 PM" },
    { locale: "ja-JP", uses24HourClock: false, expected: "午後3:04" },
  ])("formats the time as $expected", ({ expected, ...settings }) => {
    expect(resolveTemplate("%t", settings)).toBe(expected);
    expect(resolveTemplate("%T", settings)).toContain(expected);
  });
});

describe("fields", () => {
  it.each([
    { input: "%{Name}, %{NAME}", values: { name: "Robin" }, expected: "Robin, Robin" },
    { input: 'curl -w "%{http_code}"', values: {}, expected: 'curl -w "%{http_code}"' },
    { input: "%{Name}", values: { name: "" }, expected: "%{Name}" },
    { input: "%{Role:editor}[%{Note:}]", values: {}, expected: "editor[]" },
    { input: "%{Role:editor}", values: { role: "" }, expected: "editor" },
    { input: "%{Role:editor}[%{Note:}]", values: { role: "a", note: "b" }, expected: "a[b]" },
    { input: "%{Tone:warm|formal}", values: {}, expected: "warm" },
    { input: "%{Tone:warm|formal}", values: { tone: "formal" }, expected: "formal" },
    { input: "%{Tone} and %{Tone:warm | formal}", values: {}, expected: "warm and warm" },
    { input: "[%{PS:Thanks|}]", values: { ps: "" }, expected: "[]" },
    { input: "%{Off:10%|20%} %{At:10:30}", values: {}, expected: "10% 10:30" },
    { input: "%{名前} %{नाम}", values: { 名前: "a", नाम: "b" }, expected: "a b" },
    {
      input: "%{date of birth} %{Date} %{Clipboard}",
      values: { "date of birth": "a", date: "b", clipboard: "c" },
      expected: "a b c",
    },
    { input: "%{a}d", values: { a: "%d %{b} $& %", b: "x" }, expected: "%d %{b} $& %d" },
    { input: "%{a: %d}", values: { a: "x" }, expected: "%{a: 1}" },
    { input: `%{${"a".repeat(60)}:x}`, values: {}, expected: "x" },
  ])("resolves $input with $values", ({ input, values, expected }) => {
    expect(resolveTemplate(input, { fieldValues: new Map(Object.entries(values)) })).toBe(expected);
  });

  it.each([
    "%{a: 1}",
    "%{a",
    "%{a:b\nc}",
    "%{}",
    "%{ :x}",
    "%{%}",
    "%{a.b:x}",
    "%{d:x}",
    "%{clipboard:x}",
    `%{${"a".repeat(61)}:x}`,
  ])("leaves the invalid token %j as typed", (input) => {
    expect(resolveTemplate(input, { fieldValues: new Map([["a", "value"]]) })).toBe(input);
  });

  it("inserts the clipboard literally", () => {
    expect(resolveTemplate("> %{clipboard}", { clipboardText: "%d $&" })).toBe("> %d $&");
    expect(resolveTemplate("> %{clipboard}")).toBe("> %{clipboard}");
  });
});

describe("dates", () => {
  it.each([
    { input: "%{date}", expected: "Jan 8, 2027" },
    { input: "%{date +7d}", expected: "Jan 15, 2027" },
    { input: "%{date -2w}", expected: "Dec 25, 2026" },
    { input: "%{date +1m}", expected: "Feb 8, 2027" },
    { input: "%{date +1y}", expected: "Jan 8, 2028" },
    { input: "%{date +3b}", expected: "Jan 13, 2027" },
    { input: "%{date fri}", expected: "Jan 15, 2027" },
    { input: "%{date sun}", expected: "Jan 10, 2027" },
    { input: "%{date:d}", expected: "8" },
    { input: "%{date +1d:yyyy-MM-dd}", expected: "2027-01-09" },
    { input: "%{date:'yy年M月d日 HH:mm:ss}", expected: "'27年1月8日 15:04:00" },
    { input: "%{date:yyyyMMdd}", expected: "20270108" },
  ])("resolves $input", ({ input, expected }) => {
    expect(resolveTemplate(input)).toBe(expected);
  });

  it.each([
    "%{date:YYYY}",
    "%{date:MMM d}",
    "%{date:d à HH}",
    "%{date:%Y-%m-%d}",
    "%{date:}",
    "%{date +7x}",
    "%{date +99999y}",
    "%{date +999999999999999999d}",
  ])("leaves %j as typed", (input) => {
    expect(resolveTemplate(input)).toBe(input);
  });

  it("follows the local calendar across a clock change, and a change of time zone", () => {
    const now = new Date("2027-03-14T04:30:00Z");
    vi.stubEnv("TZ", "America/New_York");
    expect(resolveTemplate("%T, %{date +1d}", { now })).toBe(
      "Mar 13, 2027, 11:30 PM, Mar 14, 2027",
    );
    vi.stubEnv("TZ", "Asia/Tokyo");
    expect(resolveTemplate("%T", { now })).toBe("Mar 14, 2027, 1:30 PM");
    vi.unstubAllEnvs();
  });
});
