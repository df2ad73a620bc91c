import {useIntl} from 'react-intl';

import RoomDetailsFrame from '@screens/room_details/frame';

import {MEMBER_GROUPS, type MemberScreenName} from './groups';
import MemberList from './member_list';

import type {MainScreenProps} from '@typings/navigation';

/** The members, the requests to join or the banned people of a room, depending on the route. */
export default function RoomMembers({route}: MainScreenProps<MemberScreenName>) {
    const intl = useIntl();
    const group = MEMBER_GROUPS[route.name];
    return (
        <RoomDetailsFrame
            roomId={route.params.roomId}
            title={intl.formatMessage(group.title)}
            testID='room_members.screen'
        >
            {(details) => (
                <MemberList
                    details={details}
                    group={group}
                />
            )}
        </RoomDetailsFrame>
    );
}
