import {useIntl} from 'react-intl';
import {View} from 'react-native';

import EmptyState from '@components/empty_state';
import {createStylesHook} from '@context/theme';
import {COMMON_MESSAGES} from '@i18n/common_messages';

const useStyles = createStylesHook((theme) => ({
    pane: {flex: 1, backgroundColor: theme.timeline},
}));

export default function NoOpenRoom() {
    const intl = useIntl();
    return (
        <View style={useStyles().pane}>
            <EmptyState
                title={intl.formatMessage(COMMON_MESSAGES.appName)}
                description={intl.formatMessage({id: 'home.chats.hint', defaultMessage: 'Choose a conversation, or start one with the plus button.'})}
            />
        </View>
    );
}
