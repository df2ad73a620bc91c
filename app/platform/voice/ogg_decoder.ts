import type {DecodeOgg} from '@typings/platform/voice';

/** Android's player and browsers read Ogg themselves. */
export const decodeOgg: DecodeOgg | undefined = undefined;
