import sharp from 'sharp';

export function createImage(width: number, height: number, background = 'teal') {
    return sharp({create: {width, height, channels: 3, background}});
}

export function readImageMetadata({bytes}: {bytes: Buffer}) {
    return sharp(bytes).metadata();
}
