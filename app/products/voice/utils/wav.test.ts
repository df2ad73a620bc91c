import {expect, test} from 'vitest';

import {buildWavHeader, encodePcm} from './wav';

test('describes 16 kHz mono PCM of the given size', () => {
    const fields = ['52494646', '247d0000', '57415645', '666d7420', '10000000', '0100', '0100', '803e0000', '007d0000', '0200', '1000'];

    expect(Buffer.from(buildWavHeader(32_000)).toString('hex')).toBe([...fields, '64617461', '007d0000'].join(''));
});

test('clips samples beyond full scale', () => {
    expect([...new Int16Array(encodePcm(Float32Array.of(-2, 0, 0.5, 2)).buffer)]).toEqual([-32_767, 0, 16_384, 32_767]);
});
