import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import Avatar from '@components/avatar';
import Icon from '@components/icon';
import PersonName from '@components/person_name';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {LISTBOX_ROLE} from '@constants/listbox';
import {createStylesHook} from '@context/theme';

import type {MentionCandidate} from '@queries/mentions';

type Props = {

    /** An option's ID is this ID followed by its index. */
    id: string;
    suggestions: MentionCandidate[];
    selectedIndex: number;
    onSelect: (candidate: MentionCandidate) => void;
};

const AVATAR_SIZE = 32;

/** Leaves room for the input above the keyboard of a small phone. */
const MAX_WINDOW_FRACTION = 0.32;

const useStyles = createStylesHook((theme) => ({
    list: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider, backgroundColor: theme.surface},
    option: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 6},
    selected: {backgroundColor: theme.selectedRow},
    icon: {alignItems: 'center', width: AVATAR_SIZE},
    detail: {flex: 1},
}));

export default function SuggestionList({id, suggestions, selectedIndex, onSelect}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;

    return suggestions.length > 0 && (
        <ScrollView
            id={id}
            role={LISTBOX_ROLE}
            aria-label={intl.formatMessage({id: 'composer.mention.list', defaultMessage: 'People to mention'})}
            tabIndex={0}
            keyboardShouldPersistTaps='always'
            style={[styles.list, {maxHeight}]}
        >
            {suggestions.map((candidate, index) => (
                <Touchable
                    key={candidate.person?.userId ?? candidate.label}
                    id={`${id}${index}`}
                    role='option'
                    aria-selected={index === selectedIndex}
                    tabIndex={-1}
                    onPress={() => onSelect(candidate)}
                    style={[styles.option, index === selectedIndex && styles.selected]}
                    activeStyle={index === selectedIndex && styles.selected}
                >
                    {candidate.person ? (
                        <>
                            <Avatar
                                name={candidate.person.displayName}
                                avatarUrl={candidate.person.avatarUrl}
                                size={AVATAR_SIZE}
                            />
                            <PersonName
                                person={candidate.person}
                                color='headerText'
                                numberOfLines={1}
                            />
                        </>
                    ) : (
                        <>
                            <View style={styles.icon}><Icon name='bullhorn-outline' /></View>
                            <Text color='headerText'>{candidate.label}</Text>
                        </>
                    )}
                    <Text
                        variant='secondary'
                        color='secondaryText'
                        numberOfLines={1}
                        style={styles.detail}
                    >
                        {candidate.person?.userId ?? intl.formatMessage({id: 'composer.mention.room', defaultMessage: 'Notify everyone here'})}
                    </Text>
                </Touchable>
            ))}
        </ScrollView>
    );
}
