import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {jumpToLatest} from '@actions/local/timeline';
import IconButton from '@components/icon_button';
import Spinner from '@components/spinner';
import {RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';

import ErrorBanner from './error_banner';

import type {useJump} from './jump';

type Props = {
    roomId: string;
    loader: ReturnType<typeof useJump>['loader'];
    showsLatestButton: boolean;
};

const useStyles = createStylesHook((theme) => ({
    controls: {position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none'},
    frame: {
        alignSelf: 'flex-end',
        marginEnd: 12,
        marginBottom: 8,
        borderWidth: 1,
        borderColor: theme.border,
        borderRadius: RADIUS.menu,
        backgroundColor: theme.raisedSurface,
    },
    spinnerFrame: {alignSelf: 'center', padding: 12},
}));

/** Floats over the end of the list: the progress or failure of a jump, and the way back to the latest message. */
export default function JumpControls({roomId, loader, showsLatestButton}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const errorMessage = loader.errorCode === 'not_found' ?
            intl.formatMessage({id: 'timeline.jump_not_found', defaultMessage: "That message isn't available. It may be from before you joined."}) :
        loader.errorMessage;

    return (
        <View style={styles.controls}>
            {loader.isPending && <View style={[styles.frame, styles.spinnerFrame]}><Spinner /></View>}
            {showsLatestButton && (
                <View style={styles.frame}>
                    <IconButton
                        icon='chevron-double-down'
                        label={intl.formatMessage({id: 'timeline.jump_to_latest', defaultMessage: 'Jump to latest'})}
                        onPress={() => jumpToLatest(session, roomId)}
                    />
                </View>
            )}
            <ErrorBanner
                message={errorMessage}
                onClose={loader.clearError}
            />
        </View>
    );
}
