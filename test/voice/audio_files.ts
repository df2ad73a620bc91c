// Builds valid streams of silence in the formats that phones and Element record.

/** AAC-LC, 24 kHz, mono: a 7-byte ADTS header and one channel element without spectral data. */
const ADTS_FRAME = Buffer.from([0xff, 0xf1, 0x58, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x40, 0x20, 0x07]);
const ADTS_FRAMES_PER_SECOND = 24_000 / 1_024;

/** One CELT frame of 20 ms. */
const OPUS_PACKET = Buffer.from([0xf8, 0xff, 0xfe]);
const OPUS_PACKETS_PER_SECOND = 50;
const OPUS_SAMPLE_RATE = 48_000;
const OggPageFlag = {None: 0, First: 2, Last: 4};

export function buildAdtsStream(seconds: number): Buffer {
    return Buffer.concat(Array(Math.round(seconds * ADTS_FRAMES_PER_SECOND)).fill(ADTS_FRAME));
}

function computeOggChecksum(page: Buffer): number {
    let checksum = 0;
    for (const byte of page) {
        checksum ^= byte << 24;
        for (let bit = 0; bit < 8; bit += 1) {
            checksum = checksum < 0 ? (checksum << 1) ^ 0x04c11db7 : checksum << 1;
        }
    }
    return checksum;
}

function buildOggPage(sequenceNumber: number, flags: number, granulePosition: number, packets: Buffer[]): Buffer {
    const header = Buffer.alloc(27);
    header.write('OggS');
    header.writeUInt8(flags, 5);
    header.writeUInt32LE(granulePosition, 6);
    header.writeUInt32LE(sequenceNumber, 18);
    header.writeUInt8(packets.length, 26);
    const page = Buffer.concat([header, Buffer.from(packets.map((packet) => packet.length)), ...packets]);
    page.writeInt32LE(computeOggChecksum(page), 22);
    return page;
}

export function buildOggOpusStream(seconds: number): Buffer {
    const identification = Buffer.concat([Buffer.from('OpusHead'), Buffer.from([1, 1]), Buffer.alloc(9)]);
    const comments = Buffer.concat([Buffer.from('OpusTags'), Buffer.alloc(8)]);
    const audioPages = Array.from({length: seconds}, (_value, index) => {
        const flags = index === seconds - 1 ? OggPageFlag.Last : OggPageFlag.None;
        return buildOggPage(index + 2, flags, (index + 1) * OPUS_SAMPLE_RATE, Array(OPUS_PACKETS_PER_SECOND).fill(OPUS_PACKET));
    });
    const headerPages = [buildOggPage(0, OggPageFlag.First, 0, [identification]), buildOggPage(1, OggPageFlag.None, 0, [comments])];
    return Buffer.concat([...headerPages, ...audioPages]);
}

/** The content of a voice message as Element sends it to an unencrypted room. */
export function buildVoiceMessage(url: string, mimetype: string, durationMs: number) {
    return {
        msgtype: 'm.audio',
        body: 'Voice message',
        url,
        info: {mimetype, duration: durationMs},
        'org.matrix.msc1767.audio': {duration: durationMs, waveform: [0, 512, 1_024, 256]},
        'org.matrix.msc3245.voice': {},
    };
}
