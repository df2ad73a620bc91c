import {Platform, type TextProps} from 'react-native';

import Text from '@components/text';

type Props = Omit<TextProps, 'children'> & {
    userId: string;
};

const ZERO_WIDTH_SPACE = '\u200b';

/** A user ID that wraps before its server name. Phones need a character for that, which must not be copied with a selection. */
export default function UserIdText({userId, ...props}: Props) {
    const serverIndex = userId.indexOf(':') + 1;
    return (
        <Text
            variant='secondary'
            color='secondaryText'
            {...props}
        >
            {userId.slice(0, serverIndex)}
            {Platform.OS === 'web' ? <wbr /> : !props.selectable && ZERO_WIDTH_SPACE}
            {userId.slice(serverIndex)}
        </Text>
    );
}
