import {expect, test} from 'vitest';

import {applyPan, applyZoom, INITIAL_ZOOM} from './zoom';

const LAYOUT = {viewport: {width: 400, height: 400}, content: {width: 400, height: 300}};

test('zooming keeps the point under the focus in position', () => {
    expect(applyZoom(INITIAL_ZOOM, 2, {x: 300, y: 150}, LAYOUT)).toEqual({scale: 2, x: -100, y: 50});
});

test('panning stops at the edges of the picture', () => {
    expect(applyPan({scale: 2, x: 0, y: 0}, {x: 999, y: -999}, LAYOUT)).toEqual({scale: 2, x: 200, y: -100});
});

test('zooming out stops when the picture fits', () => {
    expect(applyZoom({scale: 2, x: 50, y: 50}, 0.1, {x: 0, y: 0}, LAYOUT).scale).toBe(1);
});
