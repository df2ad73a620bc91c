import {useIntl} from 'react-intl';
import {View} from 'react-native';

import Avatar from '@components/avatar';
import Icon from '@components/icon';
import PersonTag from '@components/person_tag';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {useHasLargeText} from '@context/font_scale';
import {createStylesHook} from '@context/theme';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import type {Person} from '@typings/timeline';

type Props = {
    members: Person[];
    onOpenMember: (userId: string) => void;
    onInvite?: () => void;
};

const AVATAR_SIZE = 48;

const useStyles = createStylesHook((theme) => ({
    grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 8},
    cell: {alignItems: 'center', gap: 4, width: '25%', paddingHorizontal: 2, paddingVertical: 8, borderRadius: RADIUS.menu},
    wideCell: {width: '50%'},
    name: {maxWidth: '100%'},
    inviteTile: {
        alignItems: 'center',
        justifyContent: 'center',
        width: AVATAR_SIZE,
        height: AVATAR_SIZE,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: theme.link,
        borderRadius: RADIUS.bubble,
    },
}));

export default function MemberGrid({members, onOpenMember, onInvite}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const cellStyle = [styles.cell, useHasLargeText() && styles.wideCell];

    return (
        <View style={styles.grid}>
            {members.map(({userId, displayName, avatarUrl}) => (
                <Touchable
                    key={userId}
                    role='button'
                    onPress={() => onOpenMember(userId)}
                    style={cellStyle}
                >
                    <Avatar
                        name={displayName}
                        avatarUrl={avatarUrl}
                        size={AVATAR_SIZE}
                    />
                    <Text
                        variant='caption'
                        numberOfLines={1}
                        style={styles.name}
                    >
                        {displayName}
                    </Text>
                    <PersonTag userId={userId} />
                </Touchable>
            ))}
            {onInvite && (
                <Touchable
                    role='button'
                    aria-label={intl.formatMessage(ROOM_MESSAGES.invitePeople)}
                    onPress={onInvite}
                    style={cellStyle}
                >
                    <View style={styles.inviteTile}>
                        <Icon
                            name='plus'
                            color='link'
                        />
                    </View>
                    <Text
                        variant='captionStrong'
                        color='link'
                    >
                        {intl.formatMessage(ROOM_MESSAGES.invite)}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
