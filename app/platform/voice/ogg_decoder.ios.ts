import type {DecodeOgg} from '@typings/platform/voice';

export const decodeOgg: DecodeOgg = async (uri, {sampleRate, maxDurationMs}) => {
    // The import installs the library's native module, which most runs never need.
    const {AudioManager, decodeAudioData, getAudioDuration} = await import('react-native-audio-api');
    AudioManager.disableSessionManagement();

    const durationMs = await getAudioDuration(uri) * 1_000;
    if (durationMs > maxDurationMs) {
        throw new Error(`${uri} lasts ${durationMs} ms, more than ${maxDurationMs}`);
    }
    return (await decodeAudioData(uri, sampleRate)).getChannelData(0);
};
