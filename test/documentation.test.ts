import {existsSync, globSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {describe, expect, it} from 'vitest';

import {ROUTES} from '@chancery/server/api/routes';

import manifest from '../package.json' with {type: 'json'};

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const PAGE_PATHS = globSync(['*.md', 'docs/*.md'], {cwd: ROOT_DIRECTORY});
const MATRIX_ROUTE_PATTERN = /^\w+ \/(_matrix|\.well-known\/matrix)\//;

function readPage(pagePath: string): string {
    return readFileSync(path.join(ROOT_DIRECTORY, pagePath), 'utf8');
}

/** Returns the first group of each match outside code blocks. */
function findInPage(pagePath: string, pattern: RegExp): string[] {
    const text = readPage(pagePath).replace(/```.*?```/gs, '');
    return [...text.matchAll(pattern)].map(([, group]) => group);
}

function listLinks(pagePath: string): string[] {
    return findInPage(pagePath, /\]\((?!\w+:)([^)\s]+)\)/g);
}

function listAnchors(pagePath: string): string[] {
    return findInPage(pagePath, /^#+ (.+)$/gm).map((heading) => heading.toLowerCase().replace(/[^\w -]/g, '').replaceAll(' ', '-'));
}

function isResolvable(pagePath: string, link: string): boolean {
    const [filePath, anchor] = link.split('#');
    const targetPath = filePath ? path.join(path.dirname(pagePath), filePath) : pagePath;
    return existsSync(path.join(ROOT_DIRECTORY, targetPath)) && (anchor === undefined || listAnchors(targetPath).includes(anchor));
}

describe('the documentation', () => {
    it.each(PAGE_PATHS)('has no broken link in %s', (pagePath) => {
        expect(listLinks(pagePath).filter((link) => !isResolvable(pagePath, link))).toEqual([]);
    });

    it('links every page from README.md', () => {
        const links = listLinks('README.md');

        expect(PAGE_PATHS.filter((pagePath) => pagePath.startsWith('docs/') && !links.includes(pagePath))).toEqual([]);
    });

    it('gives the service the command of `npm start`', () => {
        const [, command] = manifest.scripts.start.split('exec ');

        expect(readPage('docs/deploying.md')).toContain(`ExecStart=/usr/bin/env ${command}\n`);
    });

    it('names exactly the routes outside Matrix in docs/api.md', () => {
        const selectOwnRoutes = (routes: string[]) => [...new Set(routes)].filter((route) => !MATRIX_ROUTE_PATTERN.test(route)).sort();
        const documentedRoutes = findInPage('docs/api.md', /`((?:GET|POST|PUT|DELETE) \/[^`]*)`/g);

        expect(selectOwnRoutes(documentedRoutes)).toEqual(selectOwnRoutes(ROUTES.map((route) => `${route.method} ${route.path}`)));
    });
});
