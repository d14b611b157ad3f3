import { addMember } from '../server/test/support/seed';
import { button, expectAccessible, stockSmallShop, tile } from './support/browsing';
import { expect, test } from './support/marketplace';
import { field, fill, openAs, shown } from './support/screens';

const AYSE = { name: 'Ayşe Kaya', email: 'ayse@example.com', password: 'uzun-bir-parola' };

async function signIn(page) {
  await fill(page, { 'E-mail': AYSE.email, Password: AYSE.password });
  await button(page, 'Sign in').click();
}

test('signing up names bad input on its field, keeps the rest, and lasts until the account is deleted', async ({
  page,
  server,
}) => {
  await server.post('/auth/signup', AYSE);
  await page.goto('/account');
  await button(page, 'Sign up').click();
  await fill(page, { 'Full name': 'Ali Demir', 'E-mail': 'ali@', Password: AYSE.password });
  await button(page, 'Sign up').click();
  await expect(shown(page, 'Enter an e-mail address, such as ayse@example.com')).toBeVisible();
  await fill(page, { 'E-mail': AYSE.email });
  await button(page, 'Sign up').click();
  await expect(shown(page, 'This e-mail already has an account. Sign in instead.')).toBeVisible();
  await expect(field(page, 'Full name')).toHaveValue('Ali Demir');
  await expectAccessible(page);

  await fill(page, { 'E-mail': ' ALİ@example.com' });
  await button(page, 'Sign up').click();
  await expect(shown(page, 'ali@example.com')).toBeVisible();
  await expect(page).toHaveURL('/account');
  await page.reload();
  await expect(shown(page, 'Ali Demir')).toBeVisible();

  await button(page, 'Delete account').click();
  await fill(page, { Password: 'yanlis' });
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'The password is wrong.')).toBeVisible();
  await fill(page, { Password: AYSE.password });
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign up')).toBeVisible();
  expect((await server.post('/auth/login', { ...AYSE, email: 'ali@example.com' })).status).toBe(401);
});

test('an address is added as people type it, changed and removed', async ({ page, server }) => {
  const member = await addMember(server);
  await openAs(page, member, '/account');
  await button(page, /^Addresses/).click();
  await button(page, 'Add address').click();
  await fill(page, { Phone: '532', District: 'Haliliye', 'Street address': 'Çarşı Sk. 4' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a phone number, such as 0532 123 45 67')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await fill(page, { Phone: '0 (532) 123-45-67' });
  await button(page, 'Province').click();
  await fill(page, { 'Find a province': 'sanli' });
  await page.getByRole('radio', { name: 'Şanlıurfa' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Haliliye, Şanlıurfa')).toBeVisible();

  await button(page, 'Edit').click();
  await fill(page, { District: 'Siverek' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Siverek, Şanlıurfa')).toBeVisible();
  expect((await member.get('/addresses')).body).toMatchObject([{ phone: '+905321234567', street: 'Çarşı Sk. 4' }]);

  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(shown(page, 'No addresses yet')).toBeVisible();
});

test("a guest's heart is kept after signing in, and favourites open without signal", async ({ page, server }) => {
  const { hammer } = await stockSmallShop(server);
  await server.post('/auth/signup', AYSE);
  await page.goto(`/product/${hammer.id}`);
  await button(page, 'Add to favourites').click();
  await signIn(page);
  await expect(button(page, 'Remove from favourites')).toBeVisible();
  await expect(page).toHaveURL(`/product/${hammer.id}`);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('"favourites","pages"');

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/favourites');
  await button(page, 'Remove Çekiç').click();
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(tile(page, 'Çekiç')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Remove Çekiç').click();
  await expect(shown(page, 'No favourites yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tile(page, 'Çekiç')).toBeVisible();
});

test("the operator's codes reset a password and make a seller", async ({ page, server }) => {
  const { store } = await stockSmallShop(server);
  await server.post('/auth/signup', { ...AYSE, password: 'unutulan-parola' });
  const codeFrom = async (...args) => (await server.cli(...args)).trim();
  await page.goto('/account');
  await button(page, 'Sign in').click();
  await signIn(page);
  await expect(shown(page, 'The e-mail or the password is wrong.')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await fill(page, { 'Reset code': await codeFrom('user', 'reset-code', AYSE.email), 'New password': AYSE.password });
  await button(page, 'Reset password').click();

  await button(page, /^Become a seller/).click();
  await fill(page, { 'Invitation code': await codeFrom('seller', 'invite', '--store', store.name) });
  await button(page, 'Redeem code').click();
  await page.getByRole('switch', { name: 'Seller mode' }).click();
  await expect(page).toHaveURL('/seller');
});

test('the chosen language outlasts a restart', async ({ page }) => {
  await page.goto('/account');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(shown(page, 'Hoş geldiniz')).toBeVisible();
  await page.reload();
  await button(page, /^Verileriniz/).click();
  await expect(shown(page, 'Finansal bilgiler')).toBeVisible();
});
