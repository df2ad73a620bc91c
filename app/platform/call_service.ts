// Only Android needs a service during a call. On iOS, the `audio` background mode keeps the app running.

export const startCallService = (): void => undefined;

export const stopCallService = (): void => undefined;
