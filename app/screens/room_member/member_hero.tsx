import {useIntl} from 'react-intl';

import Avatar from '@components/avatar';
import Hero, {HERO_AVATAR_SIZE} from '@components/hero';
import PersonTag from '@components/person_tag';
import Tag from '@components/tag';
import {NON_MEMBER_MESSAGES, ROLE_MESSAGES} from '@i18n/room_messages';

import type {RoomMember} from '@typings/room_details';

type Props = {
    member: RoomMember;
};

export default function MemberHero({member: {userId, displayName, avatarUrl, membership, role}}: Props) {
    const intl = useIntl();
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
            <PersonTag userId={userId} />
        </Hero>
    );
}
