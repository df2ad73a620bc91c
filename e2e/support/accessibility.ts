import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';

import {expect, type Page} from '@playwright/test';

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_OPTIONS = {resultTypes: ['violations'], runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']};

export async function expectNoAxeViolations(page: Page): Promise<void> {
    // Evaluating axe costs more than running it, so each document gets it once.
    if (await page.evaluate(() => !window.axe)) {
        await page.evaluate(await readFile(AXE_SCRIPT_PATH, 'utf8'));
    }

    const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
    expect.soft(violations.flatMap(({id, nodes}) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
}
