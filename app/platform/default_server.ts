/** An organisation that distributes its own build can prefill Server select with this build-time variable. */
export function getDefaultServerAddress(): string {
    return String(process.env.EXPO_PUBLIC_DEFAULT_SERVER ?? '');
}
