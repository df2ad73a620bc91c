import {writeFile} from 'node:fs/promises';

import sharp from 'sharp';

import {test as base, PHONE_VIEWPORT} from './fixtures';

import type {AppPage} from './app_page';

type CameraApp = AppPage & {

    /** Puts a screenshot of the QR code that `app` shows in front of this device's camera. */
    pointCameraAt: (app: AppPage) => Promise<void>;
};

const FRAME_SIZE = 480;
const PIXEL_COUNT = FRAME_SIZE * FRAME_SIZE;

/** Returns a Y4M video of one greyscale frame. */
function encodeVideo(luminance: Buffer): Buffer {
    const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
    return Buffer.concat([Buffer.from(header), luminance, Buffer.alloc(PIXEL_COUNT / 2, 128)]);
}

async function captureCode({page}: AppPage): Promise<Buffer> {
    const screenshot = await page.getByRole('img', {name: 'QR code', exact: true}).screenshot();
    return sharp(screenshot).resize(FRAME_SIZE, FRAME_SIZE).removeAlpha().greyscale().raw().toBuffer();
}

/** `phone` is a new device whose camera plays a file. */
export const test = base.extend<{phone: CameraApp}>({
    async phone({launchOptions, openApp}, use, testInfo) {
        const videoPath = testInfo.outputPath('camera.y4m');
        await writeFile(videoPath, encodeVideo(Buffer.alloc(PIXEL_COUNT, 128)));
        const args = [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`];
        const phone = await openApp({args, viewport: PHONE_VIEWPORT, permissions: ['camera']});

        // Chromium keeps the file open and reads it for every frame, so it is overwritten in place.
        const pointCameraAt = async (app: AppPage) => writeFile(videoPath, encodeVideo(await captureCode(app)), {flag: 'r+'});
        await use(Object.assign(phone, {pointCameraAt}));
    },
});
