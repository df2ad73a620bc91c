import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {useDependencies} from '@context/dependencies';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {logWarning} from '@utils/log';

import {BROWSER_INSTRUCTIONS, EXPLANATIONS_BY_STATUS, TITLES} from './messages';

import type {PermissionName, PermissionStatus} from '@typings/platform/permissions';

type Props = {
    name: PermissionName;
    status: Exclude<PermissionStatus, 'granted'>;
    onClose: () => void;

    /** Buttons for the ways to continue without the permission. */
    children?: ReactNode;
};

/** Explains a refused permission. Its Settings button opens the system settings, or in a browser reveals how to find them. */
export default function PermissionDialog({name, status, onClose, children}: Props) {
    const intl = useIntl();
    const {permissions} = useDependencies();
    const [showsInstructions, setShowsInstructions] = useState(false);

    const openSettings = () => {
        if (permissions.openSettings) {
            permissions.openSettings().then(onClose, (error: unknown) => logWarning('Opening the system settings failed', error));
        } else {
            setShowsInstructions(true);
        }
    };
    const settingsLabel = intl.formatMessage({id: 'permission.settings', defaultMessage: 'Settings'});

    return (
        <Dialog
            title={intl.formatMessage(TITLES[name])}
            message={intl.formatMessage(EXPLANATIONS_BY_STATUS[status][name])}
            action={status === 'denied' ? {label: settingsLabel, icon: 'cog-outline', onPress: openSettings} : undefined}
            closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
            onClose={onClose}
        >
            {showsInstructions && <Banner message={intl.formatMessage(BROWSER_INSTRUCTIONS[name])} />}
            {children}
        </Dialog>
    );
}
