import {Platform, type TextProps} from 'react-native';

import Text from '@components/text';

type Props = Omit<TextProps, 'children'> & {
    userId: string;
};

/** In browsers the ID wraps before its server name. Phones would need an invisible character, which a copy would include. */
export default function UserIdText({userId, ...props}: Props) {
    const serverIndex = userId.indexOf(':') + 1;
    return (
        <Text
            variant='secondary'
            color='secondaryText'
            {...props}
        >
            {userId.slice(0, serverIndex)}
            {Platform.OS === 'web' && <wbr />}
            {userId.slice(serverIndex)}
        </Text>
    );
}
