import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {startDirectChat} from '@actions/remote/rooms';
import Banner from '@components/banner';
import Card from '@components/card';
import DirectoryResults from '@components/directory_results';
import FormScrollView from '@components/form_scroll_view';
import Icon from '@components/icon';
import OptionRow from '@components/option_row';
import PersonRow from '@components/person_row';
import ScreenFrame from '@components/screen_frame';
import SearchField from '@components/search_field';
import Spinner from '@components/spinner';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

import type {MainScreenProps} from '@typings/navigation';
import type {Person} from '@typings/timeline';

const styles = StyleSheet.create({
    content: {gap: 16},
});

export default function NewDirectMessage({navigation}: MainScreenProps<'NewDirectMessage'>) {
    const intl = useIntl();
    const session = useSession();
    const [term, setTerm] = useState('');
    const [selectedUserId, setSelectedUserId] = useState<string>();
    const {run, isPending, errorMessage, clearError} = useAction(startDirectChat);

    const changeTerm = (value: string) => {
        setTerm(value);
        clearError();
    };

    const startChat = async (userId: string) => {
        setSelectedUserId(userId);
        const {data} = await run(session, userId);
        if (data && navigation.isFocused()) {
            navigation.replace('Room', {roomId: data.roomId});
        }
    };

    const renderPerson = (person: Person) => (
        <PersonRow
            key={person.userId}
            role='button'
            person={person}
            disabled={isPending}
            onPress={() => startChat(person.userId)}
            trailing={isPending && person.userId === selectedUserId ? <Spinner /> : <Icon name='chevron-right' />}
        />
    );

    return (
        <ScreenFrame
            title={intl.formatMessage({id: 'new_dm.title', defaultMessage: 'New DM'})}
            testID='new_direct_message.screen'
        >
            <FormScrollView contentStyle={styles.content}>
                <SearchField
                    label={intl.formatMessage({id: 'new_dm.search', defaultMessage: 'Search people'})}
                    value={term}
                    onChangeText={changeTerm}
                    autoFocus={true}
                />
                {errorMessage !== undefined && (
                    <Banner
                        tone='error'
                        message={errorMessage}
                    />
                )}
                {term.trim() ? (
                    <DirectoryResults
                        term={term}
                        renderPerson={renderPerson}
                    />
                ) : (
                    <>
                        <Text
                            variant='secondary'
                            color='secondaryText'
                        >
                            {intl.formatMessage({id: 'new_dm.hint', defaultMessage: 'Find a colleague by name. For someone at another organisation, enter their full user ID, such as @name:example.org.'})}
                        </Text>
                        <Card>
                            <OptionRow
                                icon='account-group-outline'
                                label={intl.formatMessage({id: 'new_dm.new_room', defaultMessage: 'New room'})}
                                description={intl.formatMessage({id: 'new_dm.new_room.description', defaultMessage: 'Talk with several people'})}
                                trailing={<Icon name='chevron-right' />}
                                onPress={() => navigation.replace('NewRoom')}
                            />
                        </Card>
                    </>
                )}
            </FormScrollView>
        </ScreenFrame>
    );
}
