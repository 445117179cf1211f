import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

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
