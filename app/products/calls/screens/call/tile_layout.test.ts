import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {MAX_CALL_PARTICIPANTS} from '@chancery/protocol/calls';

import {layOutGrid, layOutPresentation, type Frame} from './tile_layout';

const ROUNDING_TOLERANCE = 0.001;

const stageArbitrary = fc.record({width: fc.integer({min: 280, max: 2_400}), height: fc.integer({min: 160, max: 1_400})});
const tileCountArbitrary = fc.integer({min: 2, max: MAX_CALL_PARTICIPANTS});

function hasOverlap(first: Frame, second: Frame): boolean {
    const isBefore = (one: Frame, other: Frame) => one.left + one.width <= other.left || one.top + one.height <= other.top;
    return !isBefore(first, second) && !isBefore(second, first);
}

describe('tile layouts', () => {
    it.each([layOutGrid, layOutPresentation])('keep every tile on the stage and apart (%#)', async (layOutTiles) => {
        await fc.assert(fc.property(tileCountArbitrary, stageArbitrary, (tileCount, stage) => {
            const frames = layOutTiles(tileCount, stage);
            const margins = frames.flatMap(({left, top, width, height}) => {
                return [left, top, stage.width - left - width, stage.height - top - height];
            });

            expect(frames).toHaveLength(tileCount);
            expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING_TOLERANCE);
            expect(frames.some((frame, index) => frames.slice(0, index).some((other) => hasOverlap(frame, other)))).toBe(false);
        }), {seed: 9});
    });

    it('stack two tiles on an upright phone', () => {
        expect(layOutGrid(2, {width: 344, height: 560}).map((frame) => frame.width)).toEqual([344, 344]);
    });
});
