import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet} from 'react-native';

import Icon from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';

import type {MembershipFold} from './rows';
import type {MembershipChange} from '@typings/timeline';

type Props = {
    fold: MembershipFold;
    onPress: () => void;
};

const styles = StyleSheet.create({
    button: {flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 4, paddingHorizontal: 12, borderRadius: RADIUS.control},
    summary: {flexShrink: 1},
});

function formatSummary(intl: IntlShape, changes: MembershipChange[]): string {
    const countChanges = (kind: MembershipChange) => changes.filter((change) => change === kind).length;
    const [invited, joined, left] = [countChanges('invited'), countChanges('joined'), countChanges('left')];
    const other = changes.length - invited - joined - left;
    return [
        invited > 0 && intl.formatMessage({id: 'timeline.fold.invited', defaultMessage: '{invited, number} invited'}, {invited}),
        joined > 0 && intl.formatMessage({id: 'timeline.fold.joined', defaultMessage: '{joined, number} joined'}, {joined}),
        left > 0 && intl.formatMessage({id: 'timeline.fold.left', defaultMessage: '{left, number} left'}, {left}),
        other > 0 && intl.formatMessage({id: 'timeline.fold.other', defaultMessage: '{other, plural, one {# membership change} other {# membership changes}}'}, {other}),
    ].filter(Boolean).join(', ');
}

export default function FoldToggle({fold, onPress}: Props) {
    const intl = useIntl();
    return (
        <Touchable
            role='button'
            aria-expanded={fold.isExpanded}
            onPress={onPress}
            style={styles.button}
        >
            <Text
                variant='caption'
                color='secondaryText'
                style={styles.summary}
            >
                {formatSummary(intl, fold.changes)}
            </Text>
            <Icon
                name={fold.isExpanded ? 'chevron-up' : 'chevron-down'}
                size={16}
            />
        </Touchable>
    );
}
