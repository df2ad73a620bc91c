import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Card from '@components/card';
import OptionRow from '@components/option_row';
import SearchField from '@components/search_field';
import SectionTitle from '@components/section_title';
import Text from '@components/text';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import {useGroupSearch, useLinkedGroups} from './group_queries';
import GroupRow from './group_row';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    section: {gap: 8},
});

/** The directory groups that are linked to a room, followed by others to link. Hidden if no directory supplies groups. */
export default function RoomGroups({roomId}: Props) {
    const intl = useIntl();
    const [term, setTerm] = useState('');
    const links = useLinkedGroups(roomId);
    const search = useGroupSearch(term);
    const hasGroups = Boolean(useGroupSearch('').data?.groups.length);
    const errorMessage = links.errorMessage ?? search.errorMessage;
    if (errorMessage === undefined && (!hasGroups || !links.data)) {
        return null;
    }

    const {groups: linkedGroups = [], pendingCount = 0} = links.data ?? {};
    const linkedIds = new Set(linkedGroups.map(({groupId}) => groupId));
    const groups = [...linkedGroups, ...search.data?.groups.filter(({groupId}) => !linkedIds.has(groupId)) ?? []];
    const refetchGroups = () => void Promise.all([links.refetch(), search.refetch()]);

    return (
        <View style={styles.section}>
            <SectionTitle title={intl.formatMessage({id: 'admin.groups.title', defaultMessage: 'Directory groups'})} />
            <Text
                variant='secondary'
                color='secondaryText'
            >
                {intl.formatMessage({id: 'admin.groups.explanation', defaultMessage: 'Link a group to invite its members, and to remove them when they leave it.'})}
            </Text>
            <SearchField
                label={intl.formatMessage({id: 'admin.groups.search', defaultMessage: 'Search groups'})}
                value={term}
                onChangeText={setTerm}
            />
            {errorMessage === undefined ? (
                <Card>
                    {groups.map((group) => (
                        <GroupRow
                            key={group.groupId}
                            roomId={roomId}
                            group={group}
                            isLinked={linkedIds.has(group.groupId)}
                        />
                    ))}
                    {search.data?.groups.length === 0 && (
                        <OptionRow label={intl.formatMessage({id: 'admin.groups.no_match', defaultMessage: 'No group has that name. Check the spelling.'})} />
                    )}
                </Card>
            ) : (
                <Banner
                    tone='error'
                    message={errorMessage}
                    action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: refetchGroups}}
                />
            )}
            {pendingCount > 0 && (
                <Banner message={intl.formatMessage({id: 'admin.groups.pending', defaultMessage: '{pendingCount, plural, one {# person is} other {# people are}} still to be invited or removed. If this lasts, check that someone in your organisation can invite people to the room.'}, {pendingCount})} />
            )}
        </View>
    );
}
