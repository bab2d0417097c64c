import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const FILES = {
  latin: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  latinBold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  chinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  chineseBold: 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
};

const MISSING = '\ufffd';

// Reading a font's tables costs more than drawing a document, so the worker keeps them.
const opened = new Map<string, Font>();

function open(face: keyof typeof FILES): Font {
  let font = opened.get(face);
  if (!font) {
    const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${FILES[face]}`);
    opened.set(face, (font = create(readFileSync(path)) as Font));
  }
  return font;
}

export interface Run {
  font: Font;
  text: string;
}

/** Splits text by the font that has its characters. One that neither has shows as "�". */
export function runsOf(text: string, bold = false): Run[] {
  const latin = open(bold ? 'latinBold' : 'latin');
  const runs: Run[] = [];
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    let run = { font: latin, text: character };
    if (!latin.hasGlyphForCodePoint(codePoint)) {
      const chinese = open(bold ? 'chineseBold' : 'chinese');
      const isChinese = chinese.hasGlyphForCodePoint(codePoint);
      run = isChinese ? { font: chinese, text: character } : { font: latin, text: MISSING };
    }
    const last = runs.at(-1);
    if (last?.font === run.font) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}

export const canPrint = (text: string): boolean =>
  runsOf(text).every((run) => !run.text.includes(MISSING));
