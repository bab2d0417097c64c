// The icon font weighs a quarter of the first screen, so the web build draws only the icons in use.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { openSync } = require('fontkit');

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCES = ['app', 'src', '../../packages/rules/src', '../../packages/contract/src'];
const app = join(__dirname, '..');

function quotedWordsInSource() {
  const source = SOURCES.flatMap((folder) =>
    readdirSync(join(app, folder), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(join(app, folder, file), 'utf8'))
  ).join();
  return new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/** Writes an SVG path for each icon whose whole name is quoted in the source; returns the file. */
function writeIconOutlines() {
  const font = openSync(require.resolve(`${ICON_SET}/Fonts/Ionicons.ttf`));
  const words = quotedWordsInSource();
  const outlines = Object.entries(require(`${ICON_SET}/glyphmaps/Ionicons.json`))
    .filter(([name]) => words.has(name))
    .map(([name, code]) => {
      const upright = font.glyphForCodePoint(code).path.transform(1, 0, 0, -1, 0, font.ascent);
      return [name, upright.toSVG()];
    });
  const file = join(app, 'generated', 'icon-outlines.json');
  mkdirSync(join(file, '..'), { recursive: true });
  writeFileSync(
    file,
    JSON.stringify({ grid: font.unitsPerEm, paths: Object.fromEntries(outlines) })
  );
  return file;
}

module.exports = { writeIconOutlines };
