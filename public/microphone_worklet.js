// Runs on the browser's audio thread, which cannot load the app's bundle. It resamples its mono input by linear interpolation and
// posts it in blocks. Firefox cannot connect a microphone to an AudioContext with another sample rate, so the context cannot do this.
class MicrophoneProcessor extends AudioWorkletProcessor {
    constructor({processorOptions: {outputSampleRate, blockLength}}) {
        super();
        this.step = sampleRate / outputSampleRate;
        this.block = new Float32Array(blockLength);
        this.sampleCount = 0;
        this.previousInput = 0;

        // The position of the next output sample, in input samples after `previousInput`.
        this.offset = 0;
    }

    appendSample(sample) {
        this.block[this.sampleCount] = sample;
        this.sampleCount += 1;
        if (this.sampleCount === this.block.length) {
            this.port.postMessage(this.block);
            this.sampleCount = 0;
        }
    }

    process([[inputSamples = []]]) {
        for (const input of inputSamples) {
            for (; this.offset < 1; this.offset += this.step) {
                this.appendSample(this.previousInput + ((input - this.previousInput) * this.offset));
            }
            this.offset -= 1;
            this.previousInput = input;
        }
        return true;
    }
}

registerProcessor('microphone', MicrophoneProcessor);
