// Renders the PNG files of this directory from icon.svg. Usage: node assets/render_icons.mjs
import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {chromium} from '@playwright/test';

import {getLaunchOptions} from '../e2e/support/chromium.ts';

const NO_BACKGROUND = '#background {display: none}';
const VARIANTS = [
    {fileName: 'icon.png', size: 1024, scale: 1, css: ''},

    // Android masks an adaptive icon to the central 61% of its layer.
    {fileName: 'adaptive_icon.png', size: 1024, scale: 0.72, css: NO_BACKGROUND},
    {fileName: 'seal.png', size: 512, scale: 1.46, css: `${NO_BACKGROUND} #seal {fill: #1c58d9}`},
    {fileName: 'seal_dark.png', size: 512, scale: 1.46, css: `${NO_BACKGROUND} #seal {fill: #7ba1f2}`},
    {fileName: 'favicon.png', size: 96, scale: 1, css: 'svg {border-radius: 20%} #seal {scale: 1.25; transform-origin: center}'},
];

const svg = await readFile(path.join(import.meta.dirname, 'icon.svg'), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
for (const {fileName, size, scale, css} of VARIANTS) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(`<style>body {margin: 0; overflow: hidden} svg {display: block; scale: ${scale}} ${css}</style>${svg}`);
    await page.screenshot({path: path.join(import.meta.dirname, fileName), omitBackground: true});
}
await browser.close();
