import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright's launch options for the installed browser: CHROMIUM_PATH, else the one on PATH. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  // The browser under test may reach only the loopback address.
  return { executablePath, args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"] };
}
