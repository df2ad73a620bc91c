import {useIntl} from 'react-intl';

import FormScrollView from '@components/form_scroll_view';
import {ROOM_MESSAGES} from '@i18n/room_messages';
import RoomDetailsFrame from '@screens/room_details/frame';

import EncryptionCard from './encryption_card';
import HistoryCard from './history_card';
import JoinRuleCard from './join_rule_card';

import type {MainScreenProps} from '@typings/navigation';

export default function RoomSecurity({route}: MainScreenProps<'RoomSecurity'>) {
    const intl = useIntl();
    return (
        <RoomDetailsFrame
            roomId={route.params.roomId}
            title={intl.formatMessage(ROOM_MESSAGES.security)}
            testID='room_security.screen'
        >
            {(details) => (
                <FormScrollView>
                    <EncryptionCard details={details} />
                    <JoinRuleCard details={details} />
                    <HistoryCard details={details} />
                </FormScrollView>
            )}
        </RoomDetailsFrame>
    );
}
