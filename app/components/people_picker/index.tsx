import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type TextInputInstance} from 'react-native';

import DirectoryResults from '@components/directory_results';
import Icon from '@components/icon';
import PersonRow from '@components/person_row';
import SearchField from '@components/search_field';
import SectionTitle from '@components/section_title';

import PersonChip from './person_chip';

import type {Person} from '@typings/timeline';

type Props = {
    title: string;
    selection: Person[];
    maxCount: number;
    autoFocus?: boolean;
    onChange: (selection: Person[]) => void;
};

const styles = StyleSheet.create({

    // The minimum height reserves space, so that the first results appear without scrolling at the end of a form.
    picker: {gap: 8, minHeight: 200},
    chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

export default function PeoplePicker({title, selection, maxCount, autoFocus, onChange}: Props) {
    const intl = useIntl();
    const searchRef = useRef<Pick<TextInputInstance, 'focus'>>(null);
    const [term, setTerm] = useState('');

    const removePerson = ({userId}: Person) => onChange(selection.filter((person) => person.userId !== userId));

    const addPerson = (person: Person) => {
        onChange([...selection, person]);
        setTerm('');
        searchRef.current?.focus();
    };

    const renderPerson = (person: Person) => {
        const isSelected = selection.some(({userId}) => userId === person.userId);
        return (
            <PersonRow
                key={person.userId}
                role='checkbox'
                aria-checked={isSelected}
                person={person}
                disabled={!isSelected && selection.length >= maxCount}
                onPress={() => (isSelected ? removePerson(person) : addPerson(person))}
                trailing={(
                    <Icon
                        name={isSelected ? 'check-circle' : 'circle-outline'}
                        color={isSelected ? 'link' : 'secondaryText'}
                    />
                )}
            />
        );
    };

    return (
        <View style={styles.picker}>
            <SectionTitle title={title} />
            <SearchField
                ref={searchRef}
                label={intl.formatMessage({id: 'people_picker.search', defaultMessage: 'Search people'})}
                value={term}
                onChangeText={setTerm}
                autoFocus={autoFocus}
            />
            {term.trim() !== '' && (
                <DirectoryResults
                    term={term}
                    renderPerson={renderPerson}
                />
            )}
            <View style={styles.chips}>
                {selection.map((person) => (
                    <PersonChip
                        key={person.userId}
                        person={person}
                        onRemove={() => removePerson(person)}
                    />
                ))}
            </View>
        </View>
    );
}
