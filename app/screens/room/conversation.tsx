import {useEffect} from 'react';
import {useStore} from 'zustand';

import {closeRoom, openRoom} from '@actions/local/timeline';
import KeyboardScreen from '@components/keyboard_screen';
import LoadingState from '@components/loading_state';
import {useSession} from '@context/session';
import IdentityNotice from '@encryption/identities/components/identity_notice';
import FilePreviewHost from '@files/screens/file_preview/host';

import Composer from './composer';
import MessageActionsProvider from './message_actions/provider';
import PinnedBanner from './pinned_banner';
import TypingIndicator from './presence/typing_indicator';
import ReadOnlyBar from './read_only_bar';
import TimelineList from './timeline';
import {useLiveTimeline} from './timeline/live_timeline';

import type {WriteAccess} from './write_access';
import type {Room} from '@typings/rooms';

type Props = {
    room: Room;
    writeAccess: WriteAccess;
};

export default function Conversation({room, writeAccess: {canWrite, successor}}: Props) {
    const {roomId} = room;
    const session = useSession();
    const timeline = useLiveTimeline(roomId);
    const isRoomOpen = useStore(session.store, (state) => state.timelineWindows.has(roomId));

    // A previous screen for this room unmounts only after its exit animation, and can close the room after this one opened it.
    useEffect(() => {
        if (!isRoomOpen) {
            void openRoom(session, roomId);
        }
    }, [session, roomId, isRoomOpen]);
    useEffect(() => () => closeRoom(session, roomId), [session, roomId]);

    return (
        <KeyboardScreen>
            <PinnedBanner roomId={roomId} />
            {timeline ? (
                <FilePreviewHost items={timeline.items}>
                    <MessageActionsProvider
                        roomId={roomId}
                        items={timeline.items}
                        hasComposer={canWrite}
                    >
                        <TimelineList
                            room={room}
                            timeline={timeline}
                        />
                    </MessageActionsProvider>
                </FilePreviewHost>
            ) : <LoadingState />}
            <TypingIndicator roomId={roomId} />
            <IdentityNotice roomId={roomId} />
            {canWrite ? <Composer room={room} /> : <ReadOnlyBar successor={successor} />}
        </KeyboardScreen>
    );
}
