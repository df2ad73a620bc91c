import {useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';
import LoadingState from '@components/loading_state';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {LaunchState} from '@typings/launch';

type Props = {
    state: Exclude<LaunchState, {status: 'running'}>;
};

export default function LaunchNotice({state}: Props) {
    const intl = useIntl();

    switch (state.status) {
        case 'pending':
            return <LoadingState />;
        case 'insecure_context':
            return (
                <EmptyState
                    icon='lock-alert-outline'
                    title={intl.formatMessage({id: 'launch.insecure.title', defaultMessage: 'Chancery needs a secure connection'})}
                    description={intl.formatMessage({id: 'launch.insecure.description', defaultMessage: 'Open this page at an address that starts with https, or ask your administrator for one.'})}
                />
            );
        case 'webassembly_unavailable':
            return (
                <EmptyState
                    icon='lock-alert-outline'
                    title={intl.formatMessage({id: 'launch.webassembly.title', defaultMessage: "Chancery can't run in this browser"})}
                    description={intl.formatMessage(ERROR_MESSAGES.encryption_unavailable)}
                />
            );
        case 'storage_unavailable':
            return (
                <EmptyState
                    icon='database-alert-outline'
                    title={intl.formatMessage({id: 'launch.storage.title', defaultMessage: "Chancery can't save data in this browser"})}
                    description={intl.formatMessage({id: 'launch.storage.description', defaultMessage: 'Allow cookies and site data for this address, then reload the page.'})}
                />
            );
        case 'open_in_other_tab':
            return (
                <EmptyState
                    title={intl.formatMessage({id: 'launch.other_tab.title', defaultMessage: 'Chancery is open in another tab'})}
                    description={intl.formatMessage({id: 'launch.other_tab.description', defaultMessage: 'It runs in one tab at a time. Switch to that tab, or continue in this one.'})}
                >
                    <Button
                        label={intl.formatMessage({id: 'launch.other_tab.use_here', defaultMessage: 'Use here'})}
                        onPress={state.requestTakeover}
                    />
                </EmptyState>
            );
    }
}
