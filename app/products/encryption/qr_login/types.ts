export type QrLoginStep =
    | {name: 'connecting'}
    | {name: 'show_code'; code: number[]}

    /** On the new device. */
    | {name: 'show_check_code'; checkCode: number}
    | {name: 'confirm_account'; userId: string; confirm: () => void}

    /** On the signed-in device. */
    | {name: 'approval'; deviceName: string; approve: (checkCode: number) => void};

export type QrLoginOptions = {

    /** The code of the other device. Without it, this device shows a code. */
    scannedCode?: number[];

    /** Aborting fails the login with `cancelled`. */
    signal: AbortSignal;
    onStep: (step: QrLoginStep) => void;
};
