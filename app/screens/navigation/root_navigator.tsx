import {useStore} from 'zustand';

import LoadingState from '@components/loading_state';
import OverlayHost from '@components/overlay/overlay_host';
import {useRuntime} from '@context/runtime';
import {SessionProvider} from '@context/session_provider';
import StartFailure from '@screens/start_failure';

import MainNavigator from './main_navigator';
import SignInNavigator from './sign_in_navigator';

export default function RootNavigator() {
    const state = useStore(useRuntime().store);

    switch (state.status) {
        case 'starting':
            return <LoadingState />;
        case 'start_failed':
            return <OverlayHost><StartFailure errorCode={state.error.code} /></OverlayHost>;
        case 'server_select':
        case 'sign_in':
            return <SignInNavigator state={state} />;
        case 'signed_in':
            return <SessionProvider session={state.session}><MainNavigator /></SessionProvider>;
    }
}
