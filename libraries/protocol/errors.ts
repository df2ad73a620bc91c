/** The body of every failed request, on HTTP and on the socket. */
export type ErrorBody = {
    errcode: string;
    error: string;
    soft_logout?: boolean;
    retry_after_ms?: number;
    [field: string]: unknown;
};

/** Marks a 403 `M_FORBIDDEN` caused by the federation allow-list. Its value is the refused server name. */
export const DENIED_SERVER_FIELD = 'app.chancery.denied_server';

/** A failed request in Matrix's form. The server throws it, and the app rebuilds it from the response. */
export class MatrixError extends Error {
    readonly status: number;
    readonly errcode: string;
    readonly fields: Record<string, unknown>;

    constructor(status: number, errcode: string, message: string, fields: Record<string, unknown> = {}) {
        super(message);
        this.name = 'MatrixError';
        this.status = status;
        this.errcode = errcode;
        this.fields = fields;
    }

    toBody(): ErrorBody {
        return {...this.fields, errcode: this.errcode, error: this.message};
    }
}
