import { profile } from '@toptan/contract/account';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** The whole of a text, or a pattern. Screens under the current one stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** Starts the app at `path` with the session of `member`, who needs only a `token`. The rest of the device stays. */
export async function openAs(page, { token }, path) {
  const me = await page.request.get('/api/me', { headers: { authorization: `Bearer ${token}` } });
  const session = JSON.stringify({ state: { token, user: profile.parse(await me.json()) }, version: 1 });
  await page.goto('/api/health');
  await page.evaluate((saved) => localStorage.setItem('session', saved), session);
  await page.goto(path);
}
