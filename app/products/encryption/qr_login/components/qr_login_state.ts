import {useEffect, useRef, useState} from 'react';

import type {QrLoginOptions, QrLoginStep} from '../types';
import type {ActionResult, ErrorCode} from '@utils/errors';

export type RunQrLogin = (options: QrLoginOptions) => Promise<ActionResult>;

type QrLoginState = QrLoginStep | {name: 'idle'; errorCode?: ErrorCode} | {name: 'done'};

/** Runs one attempt at a time. Cancelling or unmounting aborts it. */
export function useQrLoginState(runLogin: RunQrLogin) {
    const [state, setState] = useState<QrLoginState>({name: 'idle'});
    const controllerRef = useRef<AbortController>(undefined);
    useEffect(() => () => controllerRef.current?.abort(), []);

    const cancelLogin = () => {
        controllerRef.current?.abort();
        setState({name: 'idle'});
    };

    const startLogin = async (scannedCode?: number[]) => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const {signal} = controllerRef.current;
        const publishState = (nextState: QrLoginState) => {
            if (!signal.aborted) {
                setState(nextState);
            }
        };

        publishState({name: 'connecting'});
        const {error} = await runLogin({scannedCode, signal, onStep: publishState});
        publishState(error ? {name: 'idle', errorCode: error.code} : {name: 'done'});
    };

    return {state, startLogin, cancelLogin};
}
