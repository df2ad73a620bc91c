import {StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import PersonName from '@components/person_name';
import Touchable, {type TouchableProps} from '@components/touchable';
import UserIdText from '@components/user_id_text';
import {useHasLargeText} from '@context/font_scale';

import type {Person} from '@typings/timeline';
import type {ReactNode} from 'react';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
    person: Person;
    trailing?: ReactNode;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 8},
    texts: {flex: 1},
});

export default function PersonRow({person, trailing, ...props}: Props) {
    const hasLargeText = useHasLargeText();
    return (
        <Touchable
            {...props}
            style={styles.row}
        >
            <Avatar
                name={person.displayName}
                avatarUrl={person.avatarUrl}
                size={40}
            />
            <View style={styles.texts}>
                <PersonName
                    person={person}
                    color='headerText'
                    numberOfLines={hasLargeText ? 4 : 2}
                />
                {person.displayName !== person.userId && <UserIdText userId={person.userId} />}
            </View>
            {trailing}
        </Touchable>
    );
}
