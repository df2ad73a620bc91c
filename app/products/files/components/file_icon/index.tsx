import {View} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

type Props = {
    name: string;
    mimeType: string;
};

/** Each pattern is tested against the type and the name. */
const ICON_PATTERNS: Array<[RegExp, IconName]> = [
    [/^image\//, 'file-image-outline'],
    [/^video\//, 'file-video-outline'],
    [/^audio\//, 'file-music-outline'],
    [/\.pdf$/i, 'file-pdf-box'],
    [/\.(csv|ods|xlsx?)$/i, 'file-table-outline'],
    [/\.(odp|pptx?)$/i, 'file-chart-outline'],
    [/\.(docx?|md|odt|rtf|txt)$/i, 'file-document-outline'],
    [/\.(7z|gz|rar|tar|zip)$/i, 'folder-zip-outline'],
];

const useStyles = createStylesHook((theme) => ({
    tile: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.bubble,
        backgroundColor: theme.accentTint,
    },
}));

export function getFileIconName(name: string, mimeType: string): IconName {
    return ICON_PATTERNS.find(([pattern]) => pattern.test(mimeType) || pattern.test(name))?.[1] ?? 'file-outline';
}

export default function FileIcon({name, mimeType}: Props) {
    return (
        <View style={useStyles().tile}>
            <Icon
                name={getFileIconName(name, mimeType)}
                size={28}
                color='link'
            />
        </View>
    );
}
