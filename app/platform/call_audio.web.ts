import {logWarning} from '@utils/log';

import {startSynthesizedTone} from './tone_synthesizer';

import type {AudioOutput, CallAudio} from '@typings/platform/call_audio';
import type {MediaTrack} from '@typings/platform/webrtc';

const players = new Map<MediaTrack, HTMLAudioElement>();
let selectedOutputId: string | undefined;

function createPlayer(track: MediaTrack): HTMLAudioElement {
    const player = new Audio();
    player.autoplay = true;
    player.srcObject = new MediaStream([track as MediaStreamTrack]);
    if (selectedOutputId !== undefined) {
        player.setSinkId(selectedOutputId).catch((error: unknown) => logWarning('The selected audio output is unavailable', error));
    }
    return player;
}

function playTracks(tracks: MediaTrack[]): void {
    for (const [track, player] of players) {
        if (!tracks.includes(track)) {
            player.srcObject = null;
            players.delete(track);
        }
    }
    tracks.filter((track) => !players.has(track)).forEach((track) => players.set(track, createPlayer(track)));
}

/** Browsers list the system's default output first. */
async function listOutputs(): Promise<AudioOutput[]> {
    const outputs = (await navigator.mediaDevices.enumerateDevices()).filter((device) => device.kind === 'audiooutput' && device.label);
    const selectedOutput = outputs.find((output) => output.deviceId === selectedOutputId) ?? outputs[0];
    return outputs.map((output) => ({id: output.deviceId, label: output.label, isSelected: output === selectedOutput}));
}

async function selectOutput(id: string): Promise<void> {
    await Promise.all([...players.values()].map((player) => player.setSinkId(id)));
    selectedOutputId = id;
}

export const callAudio: CallAudio = {
    routing: {kind: 'outputs', listOutputs, selectOutput},
    startTone: startSynthesizedTone,
    playTracks,
};
