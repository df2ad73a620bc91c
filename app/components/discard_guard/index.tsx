import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform} from 'react-native';

import Dialog from '@components/dialog';

type Props = {
    hasUnsavedInput: boolean;
};

function confirmUnload(event: Event): void {
    event.preventDefault();
}

/** Asks for confirmation before the enclosing screen, or its browser tab, is closed with unsaved input. */
export default function DiscardGuard({hasUnsavedInput}: Props) {
    const intl = useIntl();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();
    usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

    useEffect(() => {
        if (Platform.OS !== 'web' || !hasUnsavedInput) {
            return undefined;
        }
        window.addEventListener('beforeunload', confirmUnload);
        return () => window.removeEventListener('beforeunload', confirmUnload);
    }, [hasUnsavedInput]);

    return blockedAction && (
        <Dialog
            title={intl.formatMessage({id: 'discard.title', defaultMessage: 'Discard what you entered?'})}
            message={intl.formatMessage({id: 'discard.message', defaultMessage: "It hasn't been saved yet."})}
            closeLabel={intl.formatMessage({id: 'discard.keep_editing', defaultMessage: 'Keep editing'})}
            action={{
                label: intl.formatMessage({id: 'discard.confirm', defaultMessage: 'Discard'}),
                variant: 'danger',
                onPress: () => navigation.dispatch(blockedAction),
            }}
            onClose={() => setBlockedAction(undefined)}
        />
    );
}
