import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import range from 'lodash/range.js';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const inApp = (...parts) => path.join(import.meta.dirname, '..', ...parts);

// Drawn by Paper and its date pickers.
const LIBRARY_ICONS = [
  'close',
  'check',
  'pencil',
  'pencil-outline',
  'calendar',
  'calendar-blank',
  'chevron-left',
  'chevron-right',
  'menu-down',
  'menu-up',
  'clock-outline',
  'keyboard-outline',
];

/** The glyph of every quoted word in the source that is an icon's name. */
async function iconsInUse() {
  const glyphs = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
  const names = [...LIBRARY_ICONS];
  for (const folder of [inApp('src'), inApp('../rules/src'), inApp('../server/src')]) {
    for (const file of (await readdir(folder, { recursive: true })).filter(name => name.endsWith('.js'))) {
      names.push(...((await readFile(path.join(folder, file), 'utf8')).match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []));
    }
  }
  return String.fromCodePoint(...new Set(names.filter(name => Object.hasOwn(glyphs, name)).map(name => glyphs[name])));
}

const listCharacters = (firstCode, lastCode) => String.fromCodePoint(...range(firstCode, lastCode + 1));

// page.css gives the extended files this `unicode-range`, so a browser loads them only for a name that needs them.
const LATIN_EXTENDED = listCharacters(0x100, 0x1fff);
const LATIN = listCharacters(0x20, 0xff) + listCharacters(0x2000, 0x221f);

/** Writes the web's fonts. A build keeps only the icons in use: a hundredth of the font. */
export function webFonts() {
  let isBuild;
  const write = async (name, source, text) => {
    const font = await readFile(source);
    await writeFile(
      inApp('build/fonts', `${name}.woff2`),
      isBuild ? await subsetFont(font, text, { targetFormat: 'woff2' }) : font,
    );
  };
  return {
    name: 'web-fonts',
    configResolved: config => {
      isBuild = config.command === 'build';
    },
    async buildStart() {
      await mkdir(inApp('build/fonts'), { recursive: true });
      await write('MaterialDesignIcons', require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`), await iconsInUse());
      for (const file of (await readdir(inApp('src/assets/fonts'))).filter(name => name.endsWith('.ttf'))) {
        const [fontName, sourcePath] = [path.basename(file, '.ttf'), inApp('src/assets/fonts', file)];
        await write(fontName, sourcePath, LATIN);
        await write(`${fontName}-Extended`, sourcePath, LATIN_EXTENDED);
      }
    },
  };
}
