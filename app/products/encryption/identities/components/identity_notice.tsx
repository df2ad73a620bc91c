import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Banner from '@components/banner';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useLiveQuery} from '@hooks/live_query';

import {acknowledgeIdentity} from '../actions';
import {observeChangedIdentities} from '../queries';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    notice: {borderRadius: 0},
});

/** Names one changed identity at a time, so that each is acknowledged on its own. */
export default function IdentityNotice({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {data: [person] = []} = useLiveQuery(useMemo(() => observeChangedIdentities(session, roomId), [session, roomId]));
    const {run, errorMessage} = useAction(acknowledgeIdentity);
    if (!person) {
        return null;
    }

    const message = person.userId === session.account.userId ?
            intl.formatMessage({id: 'identity_notice.own', defaultMessage: 'Your identity was reset on another device. If that was not you, tell your administrator. Your messages wait until you accept the change.'}) :
            intl.formatMessage({id: 'identity_notice.other', defaultMessage: "{name}'s identity has changed. They may have lost their devices. If in doubt, ask them in person or by phone. Your messages wait until you accept the change."}, {name: person.displayName});
    return (
        <Banner
            tone={errorMessage ? 'error' : 'info'}
            icon='shield-account-outline'
            message={errorMessage ?? message}
            action={{
                label: intl.formatMessage({id: 'identity_notice.accept', defaultMessage: 'Accept'}),
                onPress: () => void run(session, person.userId),
            }}
            style={styles.notice}
            testID='room.identity_notice'
        />
    );
}
