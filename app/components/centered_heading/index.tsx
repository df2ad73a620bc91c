import {StyleSheet, View, type Role} from 'react-native';

import {isUserId} from '@chancery/protocol/identifiers';
import Text from '@components/text';
import UserIdText from '@components/user_id_text';

type Props = {
    title: string;
    description?: string;
    role?: Role;
};

const styles = StyleSheet.create({
    texts: {width: '100%', maxWidth: 480, gap: 8},
    centered: {textAlign: 'center'},
});

export default function CenteredHeading({title, description, role}: Props) {
    return (
        <View
            role={role}
            style={styles.texts}
        >
            <Text
                role='heading'
                aria-level={2}
                variant='title'
                color='headerText'
                style={styles.centered}
            >
                {title}
            </Text>
            {isUserId(description) && (
                <UserIdText
                    userId={description}
                    selectable={true}
                    style={styles.centered}
                />
            )}
            {Boolean(description) && !isUserId(description) && (
                <Text
                    color='secondaryText'
                    selectable={true}
                    style={styles.centered}
                >
                    {description}
                </Text>
            )}
        </View>
    );
}
