import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Header from '@components/header';
import {SEARCH_TITLE_MESSAGE} from '@search/messages';

import SearchPanel from './search_panel';

import type {MainScreenProps} from '@typings/navigation';

const styles = StyleSheet.create({
    screen: {flex: 1},
});

export default function MessageSearch({navigation}: MainScreenProps<'Search'>) {
    const intl = useIntl();
    const title = intl.formatMessage(SEARCH_TITLE_MESSAGE);

    useEffect(() => navigation.setOptions({title}), [navigation, title]);

    return (
        <SafeAreaView
            edges={['bottom']}
            style={styles.screen}
            testID='search.screen'
        >
            <Header
                title={title}
                subtitle={intl.formatMessage({id: 'search.all_rooms', defaultMessage: 'All conversations'})}
                onBack={() => navigation.goBack()}
            />
            <SearchPanel onOpenRoom={(roomId) => navigation.navigate('Room', {roomId})} />
        </SafeAreaView>
    );
}
