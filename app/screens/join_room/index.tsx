import {useState} from 'react';
import {defineMessage, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {joinRoomByAddress} from '@actions/remote/rooms';
import FormScrollView from '@components/form_scroll_view';
import Header from '@components/header';
import JoinProgress from '@components/join_progress';
import SubmitBar from '@components/submit_bar';
import TextField from '@components/text_field';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {MainScreenProps} from '@typings/navigation';
import type {ErrorCode} from '@utils/errors';

const JOIN_ERROR_MESSAGES: Record<ErrorCode, MessageDescriptor> = {
    ...ERROR_MESSAGES,
    invalid_input: defineMessage({id: 'join_room.error.invalid', defaultMessage: 'Enter an address such as #room:example.org, or paste a link to the room.'}),
    not_found: defineMessage({id: 'join_room.error.not_found', defaultMessage: 'There is no room at this address. Check the spelling, or ask a member for a link.'}),
    forbidden: defineMessage({id: 'join_room.error.forbidden', defaultMessage: "You can't join this room. Ask a member to invite you."}),
};

const styles = StyleSheet.create({
    screen: {flex: 1},
    content: {gap: 16},
});

export default function JoinRoom({navigation, route}: MainScreenProps<'JoinRoom'>) {
    const intl = useIntl();
    const session = useSession();
    const [address, setAddress] = useState(route.params?.address ?? '');
    const {run, isPending, errorCode, clearError} = useAction(joinRoomByAddress);

    const changeAddress = (value: string) => {
        setAddress(value);
        clearError();
    };

    const submitAddress = async () => {
        if (isPending) {
            return;
        }
        const {data} = await run(session, address);
        if (data && navigation.isFocused()) {
            navigation.replace('Room', {roomId: data.roomId});
        }
    };

    return (
        <View
            style={styles.screen}
            testID='join_room.screen'
        >
            <Header
                title={intl.formatMessage({id: 'join_room.title', defaultMessage: 'Join a room'})}
                onBack={() => navigation.goBack()}
            />
            <FormScrollView contentStyle={styles.content}>
                <TextField
                    label={intl.formatMessage({id: 'join_room.address', defaultMessage: 'Room address or link'})}
                    hint={intl.formatMessage({id: 'join_room.hint', defaultMessage: 'Such as #room:example.org, in your organisation or another'})}
                    error={errorCode && intl.formatMessage(JOIN_ERROR_MESSAGES[errorCode])}
                    value={address}
                    onChangeText={changeAddress}
                    onSubmitEditing={submitAddress}
                    readOnly={isPending}
                    autoCapitalize='none'
                    autoComplete='off'
                    autoCorrect={false}
                    autoFocus={true}
                    enterKeyHint='go'
                />
                <JoinProgress isJoining={isPending} />
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'join_room.submit', defaultMessage: 'Join room'})}
                isLoading={isPending}
                onPress={submitAddress}
            />
        </View>
    );
}
