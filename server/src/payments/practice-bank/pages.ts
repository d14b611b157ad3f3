import { formatLira, toKurus, type Language } from '@toptan/contract/money';
import type { FormFields } from '../bank/signature';
import { escapeHtml, hiddenInputs, htmlPage } from '../form-page';

export const CHOICES = {
  approve: { tr: 'Ödemeyi onayla', en: 'Approve payment' },
  decline: { tr: 'Kartı reddet', en: 'Decline the card' },
  pending: { tr: 'Beklemede bırak', en: 'Leave it pending' },
  'lose-return': { tr: 'Onayla, mağazaya dönme', en: 'Approve, but lose the return' },
  'repeat-return': { tr: 'Onayla, iki kez dön', en: 'Approve, and return twice' },
  'succeed-late': { tr: 'Bir dakika sonra onayla', en: 'Approve a minute late' },
};
export type Choice = keyof typeof CHOICES;

const WORDS = {
  tr: {
    title: 'Deneme bankası',
    notice: 'Bu gerçek bir banka değildir. Kart bilgisi istenmez, para çekilmez. Ödemenin nasıl biteceğini seçin.',
    stranded: 'Banka sizi mağazaya geri göndermedi. Bu sayfayı kapatın.',
  },
  en: {
    title: 'Practice bank',
    notice: 'This is not a real bank. It asks for no card and moves no money. Choose how the payment ends.',
    stranded: 'The bank did not send you back to the shop. Close this page.',
  },
};

export function choicePage(language: Language, lira: string, fields: FormFields): string {
  const buttons = Object.entries(CHOICES).map(
    ([choice, label]) => `<button formaction="/choices/${choice}" value="${choice}">${label[language]}</button>`,
  );
  const amount = escapeHtml(formatLira(toKurus(Number(lira)), language));
  const form = `<form method="post">${hiddenInputs(fields)}${buttons.join('')}</form>`;
  return htmlPage(language, WORDS[language].title, `<p>${WORDS[language].notice}</p><h2>${amount}</h2>${form}`);
}

export const strandedPage = (language: Language): string =>
  htmlPage(language, WORDS[language].title, `<p>${WORDS[language].stranded}</p>`);

/** Posts the return once in the background, and then again with the page itself. */
export const repeatingPage = (language: Language, action: string, fields: FormFields): string =>
  htmlPage(
    language,
    WORDS[language].title,
    `<form method="post" action="${escapeHtml(action)}">${hiddenInputs(fields)}</form>
<script>
  const [form] = document.forms;
  const body = new URLSearchParams(new FormData(form));
  fetch(form.action, { method: 'POST', mode: 'no-cors', body }).catch(() => {}).then(() => form.submit());
</script>`,
  );
