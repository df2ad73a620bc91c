import {StyleSheet, View} from 'react-native';

import PlainBody from '@screens/room/message/body/plain_body';

import Thumbnail from './thumbnail';

import type {BodyProps} from '@screens/room/message/body/types';
import type {StickerContent} from '@typings/timeline';

const styles = StyleSheet.create({
    picture: {width: 128, paddingVertical: 4},
});

export default function StickerBody(props: BodyProps<StickerContent>) {
    const {message, content: {image}} = props;
    return (
        <>
            {image?.kind === 'image' && (
                <View style={styles.picture}>
                    <Thumbnail
                        key={message.key}
                        attachment={image}
                    />
                </View>
            )}
            <PlainBody {...props} />
        </>
    );
}
