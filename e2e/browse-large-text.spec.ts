import { addProduct } from '../server/test/support/seed';
import { button, expectTotal, stockSmallShop, tile } from './support/browsing';
import { expect, test } from './support/marketplace';

test.use({ locale: 'tr-TR', viewport: { width: 320, height: 640 } });

/** Words that are split over two lines, or reach past their control or the screen. An ellipsis is meant, and passes. */
const spoiltWords = (page) =>
  page.evaluate(() => {
    const spoilt = [];
    const texts = document.createTreeWalker(
      document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]'),
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const { currentNode: text } = texts;
      const holder = text.parentElement;
      if (!holder.checkVisibility() || getComputedStyle(holder).textOverflow === 'ellipsis') continue;
      const box = (
        holder.closest('a, button, [role=radio], [role=checkbox], [role=status]') ?? document.body
      ).getBoundingClientRect();
      for (const word of text.textContent.matchAll(/[^\s-]+/g)) {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        const [first, second] = range.getClientRects();
        if (second || first.left < box.left - 1 || first.right > box.right + 1) spoilt.push(word[0]);
      }
    }
    return spoilt;
  });

test('at twice the text size, no word on a narrow phone is broken or cut off', async ({ page, context, server }) => {
  const shop = await stockSmallShop(server);
  const variants = [
    { optionLabel: 'Çantalı', price: 21_660.74 },
    { optionLabel: 'Sade', price: 18_250.5 },
  ];
  await addProduct(server, shop.store, { title: 'Kırıcı Delici', categoryId: 'hardware', variants });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const check = async () => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect(await spoiltWords(page)).toEqual([]);
  };

  await page.goto('/search?categoryId=hardware&sort=price_desc');
  await expectTotal(page, '5 sonuç');
  await expect(page.getByText('Kırıcı Delici')).toHaveCSS('font-size', '26px');
  await check();
  await button(page, /^Filtreler/).click();
  await expect(button(page, '5 sonucu göster')).toBeInViewport({ ratio: 1 });
  await check();
  await button(page, 'Kapat').click();

  await tile(page, 'Kırıcı Delici').click();
  await button(page, 'Sepete ekle').click();
  await check();
  await page.getByRole('link', { name: 'Demir Hırdavat' }).click();
  await expectTotal(page, '5 sonuç');
  await check();

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Yeni gelenler' })).toBeVisible();
  await check();
  await page.goto('/search?q=matkap&minPrice=5000');
  await expect(page.getByText('Eşleşen ürün yok')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Çevrimdışı')).toBeVisible();
  await check();
});
