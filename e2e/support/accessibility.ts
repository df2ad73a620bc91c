import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectNoAxeViolations(page: Page): Promise<void> {
    // The app has no frames, so axe does not need the extra page in which it would merge their results.
    const {violations} = await new AxeBuilder({page}).setLegacyMode().options({resultTypes: ['violations']}).withTags(WCAG_TAGS).analyze();
    expect.soft(violations.flatMap(({id, nodes}) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
}
