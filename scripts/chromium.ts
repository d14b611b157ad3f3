import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** How Playwright starts the machine's own Chromium: the one `CHROMIUM` names, or the first on the PATH. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its location.');
  return { executablePath, args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'] };
}
