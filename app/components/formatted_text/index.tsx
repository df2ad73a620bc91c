import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {parseMessageText} from '@utils/markup/blocks';
import {getLinkedUserId, isMatrixLink, isUrlVisible} from '@utils/markup/links';

import Blocks from './blocks';
import {TextContext, type TextOptions} from './context';
import ExternalLinkDialog, {openExternalLink} from './external_link_dialog';
import {useOpenRoomLink} from './room_link';

import type {MainNavigation} from '@typings/navigation';

type Props = Pick<TextOptions, 'color' | 'isOwn' | 'onLongPress' | 'roomId'> & {
    body: string;
    html?: string;
    testID?: string;
};

/** The text of a message in a bubble, with its formatting, links and mentions. */
export default function FormattedText({body, html, roomId, testID, ...props}: Props) {
    const navigation = useNavigation<MainNavigation>();
    const openRoomLink = useOpenRoomLink(roomId);
    const blocks = useMemo(() => parseMessageText(body, html), [body, html]);
    const [revealedHtml, setRevealedHtml] = useState<string>();
    const [dialogUrl, setDialogUrl] = useState<string>();

    const openLink = async (url: string, label: string) => {
        const userId = getLinkedUserId(url);
        if (userId !== undefined) {
            navigation.navigate('RoomMember', {roomId, userId});
        } else if (isMatrixLink(url)) {
            await openRoomLink(url);
        } else if (!isUrlVisible(url, label) || (await openExternalLink(url)).error) {
            setDialogUrl(url);
        }
    };

    const revealSpoilers = () => setRevealedHtml(html);
    const options: TextOptions = {...props, roomId, showsSpoilers: revealedHtml === html, revealSpoilers, openLink};
    return (
        <View testID={testID}>
            <TextContext value={options}><Blocks blocks={blocks} /></TextContext>
            {dialogUrl !== undefined && (
                <ExternalLinkDialog
                    url={dialogUrl}
                    onClose={() => setDialogUrl(undefined)}
                />
            )}
        </View>
    );
}
