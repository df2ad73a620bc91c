import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import ErrorState from '@components/error_state';
import LoadingState from '@components/loading_state';
import ScreenFrame from '@components/screen_frame';
import {useSession} from '@context/session';
import {fetchOwnDevices} from '@encryption/sessions/actions';
import {SESSION_MESSAGES} from '@encryption/sessions/messages';
import {useRemoteQuery} from '@hooks/remote_query';

import DeviceList from './device_list';

import type {MainScreenProps} from '@typings/navigation';

const REFRESH_INTERVAL_MS = 15_000;

export default function Sessions({navigation}: MainScreenProps<'Sessions'>) {
    const intl = useIntl();
    const session = useSession();
    const isFlowDone = useStore(session.store, (state) => state.verification?.step.name === 'done');
    const isVerified = useStore(session.store, (state) => state.trust?.isVerified);
    const {data: devices, errorMessage, refetch} = useRemoteQuery(['own_devices'], () => fetchOwnDevices(session), {
        refetchInterval: REFRESH_INTERVAL_MS,
    });

    useEffect(() => {
        void refetch();
    }, [refetch, isFlowDone, isVerified]);

    return (
        <ScreenFrame
            title={intl.formatMessage(SESSION_MESSAGES.title)}
            testID='sessions.screen'
        >
            {devices && (
                <DeviceList
                    devices={devices}
                    onVerifyThisDevice={() => navigation.navigate('VerifyDevice')}
                    onChange={refetch}
                />
            )}
            {!devices && (errorMessage === undefined ? <LoadingState /> : (
                <ErrorState
                    description={errorMessage}
                    onRetry={refetch}
                />
            ))}
        </ScreenFrame>
    );
}
