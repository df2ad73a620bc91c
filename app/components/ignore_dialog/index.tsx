import {defineMessages, useIntl} from 'react-intl';

import {setUserIgnored} from '@actions/remote/ignored_users';
import ConfirmationDialog from '@components/confirmation_dialog';
import {useSession} from '@context/session';

import type {Person} from '@typings/timeline';

type Props = {
    person: Person;
    shouldIgnore: boolean;
    onClose: () => void;
};

type MessageName = 'action' | 'title' | 'message';

const START_MESSAGES = defineMessages<MessageName>({
    action: {id: 'ignore.start', defaultMessage: 'Ignore'},
    title: {id: 'ignore.start.title', defaultMessage: 'Ignore {name}?'},
    message: {id: 'ignore.start.message', defaultMessage: "You won't see their messages, invitations or calls, in any room. They aren't told, and can still read what you write."},
});

const STOP_MESSAGES = defineMessages<MessageName>({
    action: {id: 'ignore.stop', defaultMessage: 'Stop ignoring'},
    title: {id: 'ignore.stop.title', defaultMessage: 'Stop ignoring {name}?'},
    message: {id: 'ignore.stop.message', defaultMessage: "You'll see their messages again, including those sent meanwhile."},
});

export function getIgnoreMessages(shouldIgnore: boolean) {
    return shouldIgnore ? START_MESSAGES : STOP_MESSAGES;
}

export default function IgnoreDialog({person, shouldIgnore, onClose}: Props) {
    const intl = useIntl();
    const session = useSession();
    const messages = getIgnoreMessages(shouldIgnore);
    return (
        <ConfirmationDialog
            title={intl.formatMessage(messages.title, {name: person.displayName})}
            message={intl.formatMessage(messages.message)}
            confirmLabel={intl.formatMessage(messages.action)}
            onConfirm={() => setUserIgnored(session, person.userId, shouldIgnore)}
            onClose={onClose}
        />
    );
}
