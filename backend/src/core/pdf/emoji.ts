import { canPrint } from './fonts';

/** In a report these say whether something passed, which a placeholder would lose. */
const MARKS: Record<string, string> = {
  '✅': '✓',
  '✔': '✓',
  '☑': '✓',
  '❌': '×',
  '❎': '×',
  '✖': '×',
};

// Built at run time, as the compiler's target is older than the `v` flag.
const EMOJI = new RegExp(String.raw`\p{RGI_Emoji}|\p{Extended_Pictographic}`, 'gv');
const PRESENTATION = /\ufe0f|\u20e3/g;

/** Puts one readable stand-in for each emoji that the fonts lack, however many code points it has. */
export function spellEmoji(text: string): string {
  return text.replace(EMOJI, (emoji) => {
    const plain = emoji.replace(PRESENTATION, '');
    return MARKS[plain] ?? (canPrint(plain) ? plain : '[emoji]');
  });
}
