import type { Language } from '@toptan/contract/money';
import type { FormFields } from './bank/signature';

export const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A small page in the app's black and white. `body` is HTML. */
export const htmlPage = (language: Language, title: string, body: string): string => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 26rem; margin: 2rem auto; padding: 0 1rem }
  h1 { line-height: 1.1 }
  button { width: 100%; min-height: 3rem; margin-top: .75rem; font: inherit; font-weight: 600;
    color: CanvasText; background: Canvas; border: 1px solid; border-radius: 6px }
  button:first-of-type { color: Canvas; background: CanvasText }
</style>
<main><h1>${escapeHtml(title)}</h1>${body}</main>
</html>`;

export const hiddenInputs = (fields: FormFields): string =>
  Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`)
    .join('');

const WORDS = { tr: { title: 'Yönlendiriliyorsunuz', go: 'Devam et' }, en: { title: 'Redirecting', go: 'Continue' } };

/** A page that posts `fields` to `action` as soon as it loads. */
export const forwardingPage = (language: Language, action: string, fields: FormFields, nonce = ''): string =>
  htmlPage(
    language,
    WORDS[language].title,
    `<form method="post" action="${escapeHtml(action)}">${hiddenInputs(fields)}<button>${WORDS[language].go}</button></form>
<script nonce="${nonce}">document.forms[0].submit()</script>`,
  );
