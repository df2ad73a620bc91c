import {useIntl} from 'react-intl';
import {Linking} from 'react-native';

import {runAction} from '@actions/run_action';
import ConfirmationDialog from '@components/confirmation_dialog';

import type {ActionResult} from '@utils/errors';

type Props = {
    url: string;
    onClose: () => void;
};

export function openExternalLink(url: string): Promise<ActionResult> {
    return runAction<void>(() => Linking.openURL(url));
}

/** Shows the address of a link whose text does not, or that no installed app could open. */
export default function ExternalLinkDialog({url, onClose}: Props) {
    const intl = useIntl();
    return (
        <ConfirmationDialog
            title={intl.formatMessage({id: 'link.confirm.title', defaultMessage: 'Open this address?'})}
            message={url}
            confirmLabel={intl.formatMessage({id: 'link.confirm.open', defaultMessage: 'Open'})}
            onConfirm={() => openExternalLink(url)}
            onClose={onClose}
        />
    );
}
