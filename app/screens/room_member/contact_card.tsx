import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {startDirectChat} from '@actions/remote/rooms';
import Banner from '@components/banner';
import Card from '@components/card';
import LinkRow from '@components/link_row';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import VerifyPersonRow from '@encryption/identities/components/verify_person_row';
import {useAction} from '@hooks/action';
import {useIsGuest} from '@hooks/is_guest';
import {useOpenScreen} from '@hooks/open_screen';
import {useUsersWithoutIdentity} from '@hooks/users_without_identity';
import {ROOM_MESSAGES} from '@i18n/room_messages';

type Props = {
    userId: string;
    isRoomEncrypted: boolean;
};

const styles = StyleSheet.create({
    section: {gap: 8},
});

export default function ContactCard({userId, isRoomEncrypted}: Props) {
    const intl = useIntl();
    const session = useSession();
    const isGuest = useIsGuest();
    const navigation = useNavigation();
    const openScreen = useOpenScreen();
    const {run, isPending, errorMessage} = useAction(startDirectChat);
    const lacksIdentity = useUsersWithoutIdentity(isRoomEncrypted ? [userId] : []).includes(userId);

    const openDirectChat = async () => {
        const {data} = await run(session, userId);
        if (data && navigation.isFocused()) {
            openScreen('Room', data);
        }
    };

    // Messaging and verifying both create a direct room, which a guest cannot.
    if (isGuest && !lacksIdentity) {
        return null;
    }
    return (
        <View style={styles.section}>
            <Card>
                {!isGuest && (
                    <LinkRow
                        icon='message-outline'
                        label={intl.formatMessage({id: 'room_member.message', defaultMessage: 'Message'})}
                        isLoading={isPending}
                        onPress={openDirectChat}
                    />
                )}
                {lacksIdentity ? (
                    <OptionRow
                        icon='shield-alert-outline'
                        label={intl.formatMessage(ROOM_MESSAGES.unverifiedDevices)}
                        description={intl.formatMessage({id: 'room_member.no_identity', defaultMessage: "Their app hasn't set up device verification, so every device signed in to their account can read this room's encrypted messages."})}
                    />
                ) : <VerifyPersonRow userId={userId} />}
            </Card>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </View>
    );
}
