import {StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {getAvatarColor, getInitials} from '@utils/avatar';

import AvatarPicture from './picture';

export type AvatarProps = {

    /** Selects the colour too, so that a person and the direct chat with them look the same. */
    name: string;
    avatarUrl: string | undefined;
    size: number;
};

const styles = StyleSheet.create({
    square: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});

export function getAvatarRadius(size: number): number {
    return Math.max(5, size / 8);
}

export default function Avatar({name, avatarUrl, size}: AvatarProps) {
    const backgroundColor = getAvatarColor(name);
    const fontSize = Math.round(size * 0.38);

    return (
        <View
            aria-hidden={true}
            style={[styles.square, {width: size, height: size, borderRadius: getAvatarRadius(size), backgroundColor}]}
        >
            <Text
                variant='bodyStrong'
                color='onAccent'
                allowFontScaling={false}
                selectable={false}
                style={{fontSize, lineHeight: size}}
            >
                {getInitials(name)}
            </Text>
            {avatarUrl !== undefined && <AvatarPicture avatarUrl={avatarUrl} />}
        </View>
    );
}
