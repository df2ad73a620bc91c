import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {moderateMember} from '@actions/remote/moderation';
import Banner from '@components/banner';
import Button from '@components/button';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

import type {MemberAction, MemberPermissions} from '@typings/room_details';
import type {Person} from '@typings/timeline';

type Props = {
    roomId: string;
    person: Person;
    permissions: MemberPermissions;
};

const MESSAGES = defineMessages({
    refuse: {id: 'room_requests.refuse', defaultMessage: 'Refuse'},
    approve: {id: 'room_requests.approve', defaultMessage: 'Approve'},
});

const BUTTONS = [
    {action: 'kick', variant: 'secondary', label: MESSAGES.refuse},
    {action: 'invite', variant: 'primary', label: MESSAGES.approve},
] as const;

const styles = StyleSheet.create({
    container: {gap: 8, paddingStart: 68, paddingEnd: 16, paddingTop: 4, paddingBottom: 12},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: 320},
    button: {flexGrow: 1},
});

export default function RequestActions({roomId, person: {userId, displayName}, permissions: {allowedActions}}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(moderateMember);
    const [selectedAction, setSelectedAction] = useState<MemberAction>();

    const answerRequest = (action: MemberAction) => {
        setSelectedAction(action);
        void run(session, roomId, userId, action);
    };

    return (
        <View style={styles.container}>
            <View style={styles.buttons}>
                {BUTTONS.filter(({action}) => allowedActions[action]).map(({action, variant, label}) => (
                    <Button
                        key={action}
                        variant={variant}
                        size='compact'
                        label={intl.formatMessage(label)}
                        aria-label={`${intl.formatMessage(label)}, ${displayName}`}
                        isLoading={isPending && action === selectedAction}
                        disabled={isPending && action !== selectedAction}
                        onPress={() => answerRequest(action)}
                        style={styles.button}
                    />
                ))}
            </View>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </View>
    );
}
