import {useCallback, useState} from 'react';

import {useDependencies} from '@context/dependencies';

import type {PermissionName, PermissionStatus} from '@typings/platform/permissions';

/** `requestPermission` resolves with true if it is granted. After a refusal, `refusal` holds the props of a `PermissionDialog`. */
export function usePermission(name: PermissionName) {
    const {permissions} = useDependencies();
    const [status, setStatus] = useState<PermissionStatus>();

    const requestPermission = useCallback(async () => {
        const nextStatus = await permissions.request(name);
        setStatus(nextStatus);
        return nextStatus === 'granted';
    }, [permissions, name]);

    const refusal = status === 'denied' || status === 'unavailable' ? {name, status, onClose: () => setStatus(undefined)} : undefined;
    return {requestPermission, refusal, isGranted: status === 'granted'};
}
