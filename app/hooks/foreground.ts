import {useEffect, useState} from 'react';

import {useRuntime} from '@context/runtime';

export function useIsForeground(): boolean {
    const {foregroundState} = useRuntime().dependencies;
    const [isForeground, setIsForeground] = useState(true);
    useEffect(() => foregroundState.subscribe(setIsForeground), [foregroundState]);
    return isForeground;
}
