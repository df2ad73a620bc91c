import {defineMessage, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet} from 'react-native';

import {joinRoomByAddress} from '@actions/remote/rooms';
import FormScrollView from '@components/form_scroll_view';
import JoinProgress from '@components/join_progress';
import ScreenFrame from '@components/screen_frame';
import SubmitBar from '@components/submit_bar';
import TextField from '@components/text_field';
import {useSession} from '@context/session';
import {useSingleFieldForm} from '@hooks/single_field_form';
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
    content: {gap: 16},
});

export default function JoinRoom({navigation, route}: MainScreenProps<'JoinRoom'>) {
    const intl = useIntl();
    const session = useSession();
    const {fieldProps, submitForm, isPending, errorCode} = useSingleFieldForm({
        initialValue: route.params?.address,
        action: (address) => joinRoomByAddress(session, address),
        onSuccess: ({roomId}) => {
            if (navigation.isFocused()) {
                navigation.replace('Room', {roomId});
            }
        },
    });

    return (
        <ScreenFrame
            title={intl.formatMessage({id: 'join_room.title', defaultMessage: 'Join a room'})}
            hasBottomBar={true}
            testID='join_room.screen'
        >
            <FormScrollView contentStyle={styles.content}>
                <TextField
                    label={intl.formatMessage({id: 'join_room.address', defaultMessage: 'Room address or link'})}
                    hint={intl.formatMessage({id: 'join_room.hint', defaultMessage: 'Such as #room:example.org, in your organisation or another'})}
                    error={errorCode && intl.formatMessage(JOIN_ERROR_MESSAGES[errorCode])}
                    {...fieldProps}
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
                onPress={submitForm}
            />
        </ScreenFrame>
    );
}
