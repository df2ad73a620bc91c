// Puts mono AAC frames, unchanged, into an MP4 container (ISO/IEC 14496-12 and 14496-14) as one chunk of one track.
// Unlike ADTS, it states its duration and indexes its frames, without which Android's player cannot seek.

import {concatenateBytes} from '@files/utils/chunk_buffer';

import {SAMPLES_PER_FRAME, type AacStream} from './adts';

import type {Bytes} from '@typings/platform/file_storage';

type ByteList = number[];

const BOX_HEADER_BYTES = 8;
const TRACK_ID = 1;
const CHANNEL_COUNT = 1;
const BITS_PER_SAMPLE = 16;
const ONE_IN_8_8 = 0x100;
const ONE_IN_16_16 = 0x10000;
const ONE_IN_2_30 = 0x40000000;
const UNDETERMINED_LANGUAGE = 0x55c4;
const MPEG4_AUDIO_OBJECT_TYPE = 0x40;
const AUDIO_STREAM_TYPE = 0x15;
const MP4_SYNC_LAYER_CONFIG = 2;
const DescriptorTag = {Stream: 3, DecoderConfig: 4, DecoderSpecificInfo: 5, SyncLayerConfig: 6};

/** The first field of a full box: version 0 and its flags. */
const Flags = {None: 0, SelfContained: 1, EnabledInMovie: 3};

function encodeUint16(...values: number[]): ByteList {
    return values.flatMap((value) => [(value >> 8) & 0xff, value & 0xff]);
}

function encodeUint32(...values: number[]): ByteList {
    return values.flatMap((value) => encodeUint16(value >>> 16, value));
}

function encodeText(text: string): ByteList {
    return Array.from(text, (character) => character.charCodeAt(0));
}

function buildPadding(byteCount: number): ByteList {
    return Array<number>(byteCount).fill(0);
}

function buildBox(type: string, ...fields: ByteList[]): ByteList {
    const payload = fields.flat();
    return [encodeUint32(BOX_HEADER_BYTES + payload.length), encodeText(type), payload].flat();
}

function buildDescriptor(tag: number, ...fields: ByteList[]): ByteList {
    const payload = fields.flat();
    return [tag, payload.length, ...payload];
}

function buildSampleEntry({sampleRate, decoderConfig}: AacStream): ByteList {
    const unknownBufferSizeAndBitRates = buildPadding(11);
    const decoderDescriptor = buildDescriptor(
        DescriptorTag.DecoderConfig,
        [MPEG4_AUDIO_OBJECT_TYPE, AUDIO_STREAM_TYPE],
        unknownBufferSizeAndBitRates,
        buildDescriptor(DescriptorTag.DecoderSpecificInfo, encodeUint16(decoderConfig)),
    );
    const syncLayerDescriptor = buildDescriptor(DescriptorTag.SyncLayerConfig, [MP4_SYNC_LAYER_CONFIG]);
    const streamDescriptor = buildDescriptor(DescriptorTag.Stream, buildPadding(3), decoderDescriptor, syncLayerDescriptor);
    const dataReferenceIndex = 1;

    return buildBox(
        'mp4a',
        buildPadding(6),
        encodeUint16(dataReferenceIndex),
        buildPadding(8),
        encodeUint16(CHANNEL_COUNT, BITS_PER_SAMPLE),
        buildPadding(4),
        encodeUint32(sampleRate * ONE_IN_16_16),
        buildBox('esds', encodeUint32(Flags.None), streamDescriptor),
    );
}

function buildSingleEntryBox(type: string, entry: ByteList): ByteList {
    return buildBox(type, encodeUint32(Flags.None, 1), entry);
}

function buildSampleTable(stream: AacStream, chunkOffset: number): ByteList {
    const {frames} = stream;
    const firstChunkIndex = 1;
    const sampleEntryIndex = 1;
    const variableFrameSize = 0;
    const frameSizes = frames.flatMap((frame) => encodeUint32(frame.length));
    return buildBox(
        'stbl',
        buildSingleEntryBox('stsd', buildSampleEntry(stream)),
        buildSingleEntryBox('stts', encodeUint32(frames.length, SAMPLES_PER_FRAME)),
        buildSingleEntryBox('stsc', encodeUint32(firstChunkIndex, frames.length, sampleEntryIndex)),
        buildBox('stsz', encodeUint32(Flags.None, variableFrameSize, frames.length), frameSizes),
        buildSingleEntryBox('stco', encodeUint32(chunkOffset)),
    );
}

function buildMovieBox(stream: AacStream, chunkOffset: number): ByteList {
    const sampleCount = stream.frames.length * SAMPLES_PER_FRAME;
    const unsetDates = buildPadding(8);
    const timing = [encodeUint32(Flags.None), unsetDates, encodeUint32(stream.sampleRate, sampleCount)].flat();
    const rate = encodeUint32(ONE_IN_16_16);
    const volume = encodeUint16(ONE_IN_8_8, 0);
    const identityMatrix = encodeUint32(ONE_IN_16_16, 0, 0, 0, ONE_IN_16_16, 0, 0, 0, ONE_IN_2_30);
    const nextTrackId = encodeUint32(TRACK_ID + 1);

    const movieHeader = buildBox('mvhd', timing, rate, volume, buildPadding(8), identityMatrix, buildPadding(24), nextTrackId);
    const trackTiming = [encodeUint32(Flags.EnabledInMovie), unsetDates, encodeUint32(TRACK_ID, 0, sampleCount)].flat();
    const trackHeader = buildBox('tkhd', trackTiming, buildPadding(12), volume, identityMatrix, buildPadding(8));
    const handler = buildBox('hdlr', buildPadding(8), encodeText('soun'), buildPadding(13));
    const dataInformation = buildBox('dinf', buildSingleEntryBox('dref', buildBox('url ', encodeUint32(Flags.SelfContained))));
    const mediaInformation = buildBox('minf', buildBox('smhd', buildPadding(8)), dataInformation, buildSampleTable(stream, chunkOffset));
    const media = buildBox('mdia', buildBox('mdhd', timing, encodeUint16(UNDETERMINED_LANGUAGE, 0)), handler, mediaInformation);
    return buildBox('moov', movieHeader, buildBox('trak', trackHeader, media));
}

export function buildM4a(stream: AacStream): Bytes {
    const fileType = buildBox('ftyp', encodeText('M4A '), buildPadding(4), encodeText('M4A mp42isom'));
    const audio = concatenateBytes(stream.frames);
    const header = [...fileType, ...encodeUint32(BOX_HEADER_BYTES + audio.length), ...encodeText('mdat')];
    return concatenateBytes([Uint8Array.from(header), audio, Uint8Array.from(buildMovieBox(stream, header.length))]);
}
