import type {Dimensions} from '@typings/platform/files';

export type Point = {x: number; y: number};

/** `x` and `y` are the offset of the picture's centre from the viewport's. */
export type Zoom = Point & {scale: number};

/** `content` is the size of the picture at scale 1. */
export type ZoomLayout = {viewport: Dimensions; content: Dimensions};

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 8;

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
    'worklet';
    const limit = Math.max((contentLength - viewportLength) / 2, 0);
    return Math.min(Math.max(offset, -limit), limit);
}

/** Moves the picture by `change`, no further than its edges. */
export function applyPan({scale, x, y}: Zoom, change: Point, {viewport, content}: ZoomLayout): Zoom {
    'worklet';
    return {
        scale,
        x: clampOffset(x + change.x, content.width * scale, viewport.width),
        y: clampOffset(y + change.y, content.height * scale, viewport.height),
    };
}

/** Multiplies the scale by `factor`, and keeps in position what lies under `focus`, a point of the viewport. */
export function applyZoom(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
    'worklet';
    const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
    const growth = (scale / zoom.scale) - 1;
    const centre = {x: (layout.viewport.width / 2) + zoom.x, y: (layout.viewport.height / 2) + zoom.y};
    return applyPan({...zoom, scale}, {x: (centre.x - focus.x) * growth, y: (centre.y - focus.y) * growth}, layout);
}
