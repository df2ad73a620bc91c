import {useMemo} from 'react';

import {RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useLiveQuery} from '@hooks/live_query';
import {observeMember} from '@queries/room_members';
import {getMentionLabel} from '@utils/markup/mentions';

import {useTextOptions} from './context';
import InlineControl from './inline_control';

type Props = {
    userId: string;

    /** The sender chooses it, so it shows only until the member's own name has been read. */
    label: string;
    onPress: () => void;
};

const useStyles = createStylesHook((theme) => ({
    pill: {paddingHorizontal: 3, borderRadius: RADIUS.control, fontWeight: '600', backgroundColor: theme.bubbleInset},
    ownUser: {color: theme.onAccent, backgroundColor: theme.accent},
}));

export default function MentionPill({userId, label, onPress}: Props) {
    const styles = useStyles();
    const session = useSession();
    const {roomId} = useTextOptions();
    const {data: member, isLoading} = useLiveQuery(useMemo(() => observeMember(session, roomId, userId), [session, roomId, userId]));
    const name = isLoading ? label : member?.displayName ?? userId;

    return (
        <InlineControl
            onPress={onPress}
            style={[styles.pill, userId === session.account.userId && styles.ownUser]}
        >
            {getMentionLabel(name)}
        </InlineControl>
    );
}
