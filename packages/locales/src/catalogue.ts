/**
 * Messages by key, each as [English, Simplified Chinese], so that neither can be missing.
 * `{{name}}` takes a value; keys ending in `_one` and `_other` are chosen by `count`.
 */
export type Catalogue = Record<string, readonly [en: string, zh: string]>;
