interface Texts {
  [key: string]: string | Texts;
}

/** A feature's texts. The type checker holds Turkish to the same keys as English. */
export const defineTexts = <English extends Texts>(texts: {
  en: English;
  tr: NoInfer<English>;
}): { en: English; tr: English } => texts;
