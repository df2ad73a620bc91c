import {StyleSheet, View} from 'react-native';

import PersonTag from '@components/person_tag';
import Text from '@components/text';

import type {Person} from '@typings/timeline';
import type {ComponentProps} from 'react';

type Props = Pick<ComponentProps<typeof Text>, 'color' | 'maxFontSizeMultiplier' | 'numberOfLines' | 'variant'> & {
    person: Person;
};

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4, maxWidth: '100%'},
    name: {flexShrink: 1},
});

/** A display name, with the tag of a person from outside the organisation. */
export default function PersonName({person, ...textProps}: Props) {
    return (
        <View style={styles.line}>
            <Text
                {...textProps}
                style={styles.name}
            >
                {person.displayName}
            </Text>
            <PersonTag userId={person.userId} />
        </View>
    );
}
