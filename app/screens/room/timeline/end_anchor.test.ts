import {expect, it} from 'vitest';

import {applyScroll} from './end_anchor';

const STATE_AT_END = {isAnchored: true, offset: 1_400, contentHeight: 2_000};

function buildScrollEvent(offset: number, contentHeight = STATE_AT_END.contentHeight) {
    return {contentOffset: {y: offset}, contentSize: {height: contentHeight}, layoutMeasurement: {height: 600}};
}

it('releases the anchor during a drag of half a point per event', () => {
    let state = STATE_AT_END;
    for (let offset = 1_400; offset >= 1_360; offset -= 0.5) {
        state = applyScroll(state, buildScrollEvent(offset), false);
    }

    expect(state.isAnchored).toBe(false);
});

it('keeps the anchor when content grows and the offset is only rounded down', () => {
    expect(applyScroll(STATE_AT_END, buildScrollEvent(1_399.5, 2_300), false).isAnchored).toBe(true);
});
