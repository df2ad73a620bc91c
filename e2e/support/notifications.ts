import {expect, type Page} from '@playwright/test';

/** Tracks the page's future notifications in `window.openNotifications`, from their `show` event until they are closed. */
export function recordNotifications(page: Page): Promise<void> {
    return page.evaluate(() => {
        window.openNotifications = new Set();
        window.Notification = class extends Notification {
            #isClosed = false;

            constructor(title: string, options: NotificationOptions) {
                super(title, options);
                this.addEventListener('show', () => this.#isClosed || window.openNotifications.add(this));
            }

            close() {
                this.#isClosed = true;
                window.openNotifications.delete(this);
                super.close();
            }
        };
    });
}

export function expectNotifications(page: Page, expected: Array<{title: string; body: string}>): Promise<void> {
    return expect.poll(() => page.evaluate(() => [...window.openNotifications].map(({title, body}) => ({title, body})))).toEqual(expected);
}

/** Playwright cannot reach the system's notification area, so this dispatches the event that a click there causes. */
export async function clickNotification(page: Page): Promise<void> {
    await page.evaluate(() => [...window.openNotifications].at(-1).dispatchEvent(new Event('click')));
}
