import {expect, type Page} from '@playwright/test';

type MediaExpectation = {
    peerCount?: number;
    hasVideo?: boolean;
    candidateType?: string;
};

const TIMEOUT_PER_PEER_MS = 30_000;

export const MEDIA_PERMISSIONS = ['camera', 'microphone'];

/** Collects the page's future peer connections in `window.peerConnections`. */
export function recordPeerConnections(page: Page): Promise<void> {
    return page.evaluate(() => {
        window.peerConnections = [];
        window.NativePeerConnection ??= RTCPeerConnection;
        window.RTCPeerConnection = new Proxy(window.NativePeerConnection, {
            construct(Connection, constructorArguments) {
                window.peerConnections.push(new Connection(...constructorArguments));
                return window.peerConnections.at(-1);
            },
        });
    });
}

/** Shrinks the page's cameras and turns off its audio processing, so that a call takes little CPU. */
export function limitCaptureLoad(page: Page): Promise<void> {
    return page.evaluate(() => {
        const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        const rawAudio = {echoCancellation: false, noiseSuppression: false, autoGainControl: false};
        navigator.mediaDevices.getUserMedia = ({audio, video}) => {
            return getUserMedia({audio: audio && rawAudio, video: video && {...video, width: 320, height: 240}});
        };
    });
}

/** Undoes `limitCaptureLoad`. */
export function restoreCapture(page: Page): Promise<boolean> {
    return page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
}

function readConnectionStats(page: Page) {
    return page.evaluate(() => Promise.all(window.peerConnections.filter(({connectionState}) => connectionState !== 'closed').map(
        async (connection: RTCPeerConnection) => {
            const report = await connection.getStats();
            const entries = [...report.values()];
            const transport = entries.find(({type}) => type === 'transport');
            const inboundStreams = entries.filter(({type}) => type === 'inbound-rtp');
            return {
                dtlsState: transport?.dtlsState,
                srtpCipher: transport?.srtpCipher,
                candidateType: report.get(report.get(transport?.selectedCandidatePairId)?.localCandidateId)?.candidateType,
                audioEnergy: inboundStreams.find(({kind}) => kind === 'audio')?.totalAudioEnergy ?? 0,
                decodedFrameCount: inboundStreams.find(({kind}) => kind === 'video')?.framesDecoded ?? 0,
            };
        },
    )));
}

/** Waits until each open connection plays more sound, and decodes more frames, than it had when this was called. */
export async function expectIncomingMedia(page: Page, {peerCount = 1, hasVideo = false, ...fields}: MediaExpectation = {}): Promise<void> {
    const initialStats = await readConnectionStats(page);
    const readProgress = async () => (await readConnectionStats(page)).map((stats, index) => ({
        ...stats,
        hasAudio: stats.audioEnergy > (initialStats[index]?.audioEnergy ?? 0),
        hasVideo: stats.decodedFrameCount > (initialStats[index]?.decodedFrameCount ?? 0),
    }));

    const expectedStats = {dtlsState: 'connected', srtpCipher: expect.stringContaining('AES'), hasAudio: true, hasVideo, ...fields};
    const pollOptions = {intervals: [500], timeout: peerCount * TIMEOUT_PER_PEER_MS};
    await expect.poll(readProgress, pollOptions).toMatchObject(Array(peerCount).fill(expectedStats));
}
