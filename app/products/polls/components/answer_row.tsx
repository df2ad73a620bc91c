import {useIntl, type IntlShape} from 'react-intl';
import {View} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import Text from '@components/text';
import Touchable, {type TouchableProps} from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

export type AnswerResult = {
    voteCount: number;

    /** From 0 to 1. */
    share: number;
    isWinner: boolean;
};

type Props = Pick<TouchableProps, 'onLongPress' | 'onPress'> & {
    role: 'checkbox' | 'radio';
    text: string;
    isSelected: boolean;
    isEnded: boolean;
    result: AnswerResult | undefined;
};

const ICONS: Record<Props['role'], {selected: IconName; unselected: IconName}> = {
    checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
    radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
};

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', gap: 8, marginHorizontal: -6, paddingHorizontal: 6, paddingVertical: 10, borderRadius: RADIUS.control},
    endedIcon: {opacity: 0.4},
    content: {flex: 1, gap: 4},
    labels: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4},
    text: {flexGrow: 1, flexShrink: 1},
    track: {height: 6, borderRadius: 3, backgroundColor: theme.fill, overflow: 'hidden'},
    bar: {height: 6, borderRadius: 3, backgroundColor: theme.link},
    losingBar: {backgroundColor: theme.secondaryText},
}));

export function formatVoteCount(intl: IntlShape, count: number): string {
    return intl.formatMessage({id: 'poll.vote_count', defaultMessage: '{count, plural, one {# vote} other {# votes}}'}, {count});
}

export default function AnswerRow({role, text, isSelected, isEnded, result, ...props}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const countLabel = result && formatVoteCount(intl, result.voteCount);

    return (
        <Touchable
            {...props}
            role={role}
            aria-label={countLabel ? `${text}, ${countLabel}` : text}
            aria-checked={isSelected}
            disabled={isEnded}
            style={styles.row}
        >
            <View style={isEnded && !isSelected && styles.endedIcon}>
                <Icon
                    name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
                    color={isSelected && !isEnded ? 'link' : 'secondaryText'}
                />
            </View>
            <View style={styles.content}>
                <View style={styles.labels}>
                    <Text
                        variant={result?.isWinner ? 'bodyStrong' : 'body'}
                        color='headerText'
                        style={styles.text}
                    >
                        {text}
                    </Text>
                    {result?.isWinner && (
                        <Icon
                            name='trophy-outline'
                            size={16}
                            color='link'
                        />
                    )}
                    <Text
                        variant='caption'
                        color='secondaryText'
                    >
                        {countLabel}
                    </Text>
                </View>
                {result && (
                    <View style={styles.track}>
                        <View style={[styles.bar, isEnded && !result.isWinner && styles.losingBar, {width: `${result.share * 100}%`}]} />
                    </View>
                )}
            </View>
        </Touchable>
    );
}
