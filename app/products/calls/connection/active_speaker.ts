import {waitForTimeout} from '@utils/timing';

import type {Peer} from './peer';

const POLL_INTERVAL_MS = 400;

/** About -34 dBov, which is above the noise of a quiet room. */
const MIN_SPEECH_LEVEL = 0.02;

/** A speaker stays marked through a pause of this length. */
const HOLD_MS = 2_000;

async function findLoudestUserId(peersByUserId: Map<string, Peer>): Promise<string | undefined> {
    // A connection that closes during the poll rejects.
    const results = await Promise.allSettled([...peersByUserId].map(async ([userId, peer]) => {
        return {userId, level: peer.status === 'connected' ? await peer.getAudioLevel() : 0};
    }));
    const samples = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    return samples.filter(({level}) => level >= MIN_SPEECH_LEVEL).sort((first, second) => second.level - first.level)[0]?.userId;
}

/** Calls `listener` whenever the loudest remote participant changes, until `signal` aborts. */
export async function watchActiveSpeaker(getPeers: () => Map<string, Peer>, signal: AbortSignal, listener: (userId?: string) => void) {
    let speakerId: string | undefined;
    let lastSpeechTs = 0;
    while (!signal.aborted) {
        const loudestUserId = await findLoudestUserId(getPeers());
        lastSpeechTs = loudestUserId ? Date.now() : lastSpeechTs;
        if (loudestUserId !== speakerId && (loudestUserId || Date.now() - lastSpeechTs > HOLD_MS)) {
            speakerId = loudestUserId;
            listener(speakerId);
        }
        await waitForTimeout(POLL_INTERVAL_MS, signal);
    }
}
