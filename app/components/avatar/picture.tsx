import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useTheme} from '@context/theme';
import {useMediaUri} from '@files/hooks/media_uri';
import {getAvatarSource} from '@files/utils/thumbnail';

type Props = {
    avatarUrl: string;
};

/** Covers the initials, which stay visible while the picture loads and if it fails. */
export default function AvatarPicture({avatarUrl}: Props) {
    const {surface} = useTheme();
    const {uri} = useMediaUri(getAvatarSource(avatarUrl));
    const [failedUri, setFailedUri] = useState<string>();

    return uri !== undefined && uri !== failedUri && (
        <Image
            source={{uri}}
            accessibilityLabel=''
            cachePolicy='memory'
            recyclingKey={uri}
            draggable={false}
            onError={() => setFailedUri(uri)}
            style={[StyleSheet.absoluteFill, {backgroundColor: surface}]}
        />
    );
}
