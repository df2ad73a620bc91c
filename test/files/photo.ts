import sharp from 'sharp';

import {createImage} from '@test/media/images';

/** A camera's JPEG: stored sideways at 3000 by 2000 pixels, with a position. Upright, its top half is red and the rest blue. */
export function createRotatedPhoto(): Promise<Buffer> {
    const redHalf = {input: {create: {width: 1500, height: 2000, channels: 3, background: 'red'}}, left: 0, top: 0};
    const position = {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '0/1 7/1 0/1'};
    return createImage(3000, 2000, 'blue').composite([redHalf]).withExif({IFD3: position}).withMetadata({orientation: 6}).jpeg().toBuffer();
}

/** Describes the stored pixels, ignoring any orientation tag. */
export async function inspectPhoto(bytes: Buffer) {
    const {width, height, exif, xmp} = await sharp(bytes).metadata();
    const [red, , blue] = await sharp(bytes).extract({left: width - 1, top: 0, width: 1, height: 1}).raw().toBuffer();
    return {width, height, isUpright: red > blue, hasMetadata: Boolean(exif ?? xmp)};
}
