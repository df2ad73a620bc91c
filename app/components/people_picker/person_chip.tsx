import {useIntl} from 'react-intl';

import Avatar from '@components/avatar';
import Icon from '@components/icon';
import PersonName from '@components/person_name';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

import type {Person} from '@typings/timeline';

type Props = {
    person: Person;
    onRemove: () => void;
};

const useStyles = createStylesHook((theme) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        maxWidth: '100%',
        paddingHorizontal: 8,
        borderRadius: RADIUS.menu,
        backgroundColor: theme.accentTint,
    },
}));

export default function PersonChip({person, onRemove}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    return (
        <Touchable
            role='button'
            aria-label={intl.formatMessage({id: 'people_picker.remove', defaultMessage: 'Remove {name}'}, {name: person.displayName})}
            onPress={onRemove}
            style={styles.chip}
        >
            <Avatar
                name={person.displayName}
                avatarUrl={person.avatarUrl}
                size={28}
            />
            <PersonName
                person={person}
                variant='secondary'
                numberOfLines={1}
            />
            <Icon
                name='close'
                size={18}
            />
        </Touchable>
    );
}
