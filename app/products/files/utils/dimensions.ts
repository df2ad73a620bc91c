import type {Dimensions} from '@typings/platform/files';

/** Scales `dimensions` down until they fit `bounds`. Never enlarges them. */
export function fitDimensions({width, height}: Dimensions, bounds: Dimensions): Dimensions {
    const scale = Math.min(bounds.width / width, bounds.height / height, 1);
    return {width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1)};
}
