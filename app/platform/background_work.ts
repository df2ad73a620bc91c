// Only Android stops timers and view commands in an app that is still running. iOS runs both until it suspends the whole app.

export const extendBackgroundWork = (): void => undefined;
