import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Text from '@components/text';
import {formatStateChange} from '@i18n/state_text';

import DayDivider from './day_divider';
import Divider from './divider';
import FoldToggle from './fold_toggle';
import MessageRow from './message_row';
import UnsentChange from './unsent_change';

import type {TimelineRow} from './rows';

type Props = TimelineRow & {
    roomId: string;
    showsSenderName: boolean;
    startsUnread: boolean;
    isHighlighted: boolean;
    currentDayTs: number;
    onToggleFold: (key: string) => void;
};

const styles = StyleSheet.create({
    notice: {paddingHorizontal: 24, paddingTop: 8, textAlign: 'center'},
});

function NoticeLine({text}: {text: string}) {
    return (
        <Text
            variant='caption'
            color='secondaryText'
            numberOfLines={4}
            style={styles.notice}
        >
            {text}
        </Text>
    );
}

function Row({item, startsDay, startsUnread, fold, roomId, currentDayTs, onToggleFold, ...messageProps}: Props) {
    const intl = useIntl();
    if (item.kind === 'gap') {
        return <NoticeLine text={intl.formatMessage({id: 'timeline.gap', defaultMessage: 'Some messages here have not loaded yet'})} />;
    }
    if (item.kind === 'unsent_change') {
        return (
            <UnsentChange
                roomId={roomId}
                item={item}
            />
        );
    }

    return (
        <>
            {startsDay && (
                <DayDivider
                    timestamp={item.timestamp}
                    currentDayTs={currentDayTs}
                />
            )}
            {startsUnread && (
                <Divider
                    label={intl.formatMessage({id: 'timeline.new_messages', defaultMessage: 'New messages'})}
                    isEmphasised={true}
                />
            )}
            {fold && (
                <FoldToggle
                    fold={fold}
                    onPress={() => onToggleFold(item.key)}
                />
            )}
            {item.kind === 'state' && (!fold || fold.isExpanded) && <NoticeLine text={formatStateChange(intl, item)} />}
            {item.kind === 'message' && (
                <MessageRow
                    {...messageProps}
                    message={item}
                    roomId={roomId}
                />
            )}
        </>
    );
}

export default memo(Row);
