/** The listeners stay registered, because Ctrl-C under npm delivers the signal twice. */
export function waitForTerminationSignal(): Promise<NodeJS.Signals> {
    return new Promise((resolve) => {
        process.on('SIGINT', resolve).on('SIGTERM', resolve);
    });
}
