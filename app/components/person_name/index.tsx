import {StyleSheet, View} from 'react-native';

import ExternalTag from '@components/external_tag';
import Text from '@components/text';
import {useSession} from '@context/session';
import {isExternalUser} from '@utils/matrix_address';

import type {Person} from '@typings/timeline';
import type {ComponentProps} from 'react';

type Props = Pick<ComponentProps<typeof Text>, 'color' | 'numberOfLines' | 'variant'> & {
    person: Person;
};

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4, maxWidth: '100%'},
    name: {flexShrink: 1},
});

/** A display name, with the External tag for a person on another server. */
export default function PersonName({person, ...textProps}: Props) {
    const {account} = useSession();
    return (
        <View style={styles.line}>
            <Text
                {...textProps}
                style={styles.name}
            >
                {person.displayName}
            </Text>
            {isExternalUser(person.userId, account.userId) && <ExternalTag />}
        </View>
    );
}
