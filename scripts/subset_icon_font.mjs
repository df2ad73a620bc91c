/**
 * Usage: npm run icons. Writes the Material Design Icons whose names appear as string literals in the app to `assets/fonts`.
 * `IconName` is derived from the written glyph map, so the name of an icon that the font lacks is a type error.
 */
import {globSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';

import subsetFont from 'subset-font';

const SOURCE_PACKAGE = '@react-native-vector-icons/material-design-icons';

function readPackageFile(filePath) {
    return readFileSync(createRequire(import.meta.url).resolve(`${SOURCE_PACKAGE}/${filePath}`));
}

const sourceText = globSync('app/**/*.{ts,tsx}', {exclude: ['**/*.test.*']}).map((filePath) => readFileSync(filePath, 'utf8')).join('\n');
const literals = new Set(sourceText.match(/(?<=')[a-z0-9-]+(?=')/g));
const glyphs = Object.entries(JSON.parse(readPackageFile('glyphmaps/MaterialDesignIcons.json'))).filter(([name]) => literals.has(name));
const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
writeFileSync('assets/fonts/icons.ttf', await subsetFont(readPackageFile('fonts/MaterialDesignIcons.ttf'), characters));
