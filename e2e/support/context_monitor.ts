import type {BrowserContext, Page, Worker} from '@playwright/test';

/** The tests run every homeserver and identity provider under these names. */
const ALLOWED_HOSTNAMES = ['127.0.0.1', 'localhost'];
const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

/** Runs in a page or a worker, and turns each violation into an uncaught error. */
function reportViolations(): void {
    globalThis.addEventListener('securitypolicyviolation', ({effectiveDirective, blockedURI, sourceFile}) => {
        reportError(new Error(`CSP violation: ${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`));
    });
}

/** The returned list grows by each uncaught error, CSP violation and request to another host in `context`, workers included. */
export async function monitorContext(context: BrowserContext): Promise<string[]> {
    const faults: string[] = [];

    function checkUrl(url: string): void {
        const {protocol, hostname} = new URL(url);
        if (NETWORK_PROTOCOLS.includes(protocol) && !ALLOWED_HOSTNAMES.includes(hostname)) {
            faults.push(`Request to another host: ${url}`);
        }
    }

    // The evaluation rejects if the worker ends first.
    const monitorWorker = (worker: Worker) => Promise.allSettled([worker.evaluate(reportViolations)]);

    function monitorPage(page: Page): void {
        page.on('websocket', (socket) => checkUrl(socket.url()));
        page.on('worker', monitorWorker);
    }

    context.on('weberror', (webError) => faults.push(`Uncaught ${webError.error().stack || webError.error().message}`));
    context.on('request', (request) => checkUrl(request.url()));
    context.on('page', monitorPage);
    context.pages().forEach(monitorPage);
    await context.addInitScript(reportViolations);
    return faults;
}
