import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import AttachButton from '@files/components/attach_button';

import type {MenuItem} from '@components/menu/menu_items';
import type {MainNavigation} from '@typings/navigation';

type Props = {
    roomId: string;
};

/** The menu of what can be sent besides text. */
export default function AddButton({roomId}: Props) {
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();
    const items: MenuItem[] = [
        {
            icon: 'poll',
            label: intl.formatMessage({id: 'composer.add.poll', defaultMessage: 'Poll'}),
            onPress: () => navigation.navigate('NewPoll', {roomId}),
        },
    ];

    return (
        <AttachButton
            roomId={roomId}
            furtherItems={items}
        />
    );
}
