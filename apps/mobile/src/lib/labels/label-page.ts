import type { Equipment, Organisation } from '@after-sales/contract';
import type { Translate } from '@after-sales/locales';
import { toString as drawQrCode } from 'qrcode';

export const LABELS_PER_PAGE = 12;

export type LabelledMachine = Pick<Equipment, 'serialNo' | 'model' | 'reportUrl'>;
type Maker = Pick<Organisation, 'name' | 'servicePhone'>;

// Three by four labels fit both A4 and Letter.
const STYLE = `
  @page { margin: 10mm }
  body { margin: 0; font: 9pt/1.2 sans-serif; color: black; background: white }
  section { display: flex; flex-wrap: wrap; width: 186mm; break-inside: avoid }
  section + section { break-before: page }
  article { box-sizing: border-box; width: 62mm; height: 62mm; padding: 3mm; border: 0.2mm dashed gray;
    display: flex; flex-direction: column; align-items: center; text-align: center }
  svg { flex: 1; min-height: 0; width: 100% }
  p { margin: 0; max-width: 100%; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; flex: none }
  .call { font-weight: bold; font-size: 11pt }
  .serial { font: bold 10pt/1.2 monospace; white-space: normal; overflow-wrap: anywhere }`;

const escape = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

async function labelOf(machine: LabelledMachine, maker: Maker, t: Translate): Promise<string> {
  const phone = maker.servicePhone && t('label.phone', { phone: maker.servicePhone });
  return `<article>
    <p class="call">${escape(t('label.call'))}</p>
    ${await drawQrCode(machine.reportUrl, { type: 'svg', margin: 2 })}
    <p class="serial">${escape(machine.serialNo)}</p>
    <p>${escape(machine.model)}</p>
    <p>${escape(maker.name)}</p>
    <p>${escape(phone ?? '')}</p>
  </article>`;
}

/** A printable document with one label for each machine. */
export async function labelPage(
  machines: LabelledMachine[],
  maker: Maker,
  t: Translate
): Promise<string> {
  const labels = await Promise.all(machines.map((machine) => labelOf(machine, maker, t)));
  const pages = [];
  for (let at = 0; at < labels.length; at += LABELS_PER_PAGE) {
    pages.push(`<section>${labels.slice(at, at + LABELS_PER_PAGE).join('')}</section>`);
  }
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escape(t('label.title'))}</title>
    <style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}
