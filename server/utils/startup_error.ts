/** A failure that the operator can correct. Its message is one line that says what to do, printed without a stack trace. */
export class StartupError extends Error {
    override name = 'StartupError';
}
