import which from 'which';

// The headless shell comes first, because it opens a page faster than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the path of a Chromium executable on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH or add one of ${EXECUTABLE_NAMES.join(', ')} to PATH`,
    );
  }
  return executablePath;
}
