import {useIntl} from 'react-intl';

import Avatar from '@components/avatar';
import ExternalTag from '@components/external_tag';
import Hero, {HERO_AVATAR_SIZE} from '@components/hero';
import Tag from '@components/tag';
import {useSession} from '@context/session';
import {NON_MEMBER_MESSAGES, ROLE_MESSAGES} from '@i18n/room_messages';
import {isExternalUser} from '@utils/matrix_address';

import type {RoomMember} from '@typings/room_details';

type Props = {
    member: RoomMember;
};

export default function MemberHero({member: {userId, displayName, avatarUrl, membership, role}}: Props) {
    const intl = useIntl();
    const {account} = useSession();
    return (
        <Hero
            avatar={(
                <Avatar
                    name={displayName}
                    avatarUrl={avatarUrl}
                    size={HERO_AVATAR_SIZE}
                />
            )}
            title={displayName}
            description={userId}
        >
            <Tag label={intl.formatMessage(membership === 'join' ? ROLE_MESSAGES[role] : NON_MEMBER_MESSAGES[membership])} />
            {isExternalUser(userId, account.userId) && <ExternalTag />}
        </Hero>
    );
}
