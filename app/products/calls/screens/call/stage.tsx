import {useMemo, useState} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {CALL_MESSAGES, PARTICIPANT_STATUSES} from '@calls/messages';
import {observeOwnMember} from '@calls/queries';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';

import Tile, {type TileContent} from './tile';
import {layOutGrid, layOutInset, layOutPresentation, type Frame, type Size} from './tile_layout';

import type {LocalCall, Participant} from '@calls/types';
import type {Person} from '@typings/timeline';

type Props = {
    call: LocalCall;
};

const styles = StyleSheet.create({
    stage: {flex: 1, margin: 8},
});

function isPresenting({video}: TileContent): boolean {
    return video?.source === 'screen';
}

function buildRemoteTile(intl: IntlShape, call: LocalCall, participant: Participant): TileContent {
    const {userId, displayName, status, video, isMuted} = participant;
    const tile = {person: participant, label: displayName, isMuted};
    if (status === 'connected') {
        return {...tile, video, isSpeaking: userId === call.speakerId && !isMuted};
    }
    return {...tile, status: intl.formatMessage(call.state === 'ringing' ? CALL_MESSAGES.ringing : PARTICIPANT_STATUSES[status])};
}

/** A preview of one's own screen would show itself recursively. */
function buildOwnTile(intl: IntlShape, {localMedia: {video, isMuted}}: LocalCall, person: Person): TileContent {
    const label = intl.formatMessage({id: 'calls.tile.own', defaultMessage: 'You'});
    return {person, label, isMuted, video: video?.source === 'camera' ? video : undefined};
}

function layOutTiles(tiles: TileContent[], isGroup: boolean, stage: Size): Frame[] {
    if (!isGroup) {
        return layOutInset(stage);
    }
    return tiles.some(isPresenting) ? layOutPresentation(tiles.length, stage) : layOutGrid(tiles.length, stage);
}

export default function Stage({call}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [size, setSize] = useState<Size>();
    const {data: ownMember} = useLiveQuery(useMemo(() => observeOwnMember(session, call.roomId), [session, call.roomId]));

    const ownTile = buildOwnTile(intl, call, ownMember ?? {userId: session.account.userId, displayName: ''});
    const remoteTiles = call.participants.map((participant) => buildRemoteTile(intl, call, participant));
    remoteTiles.sort((first, second) => Number(isPresenting(second)) - Number(isPresenting(first)));
    const tiles = call.isGroup || ownTile.video ? [...remoteTiles, ownTile] : remoteTiles;
    const frames = size && layOutTiles(tiles, call.isGroup, size);

    return (
        <View
            onLayout={({nativeEvent: {layout: {width, height}}}) => setSize({width, height})}
            style={styles.stage}
        >
            {tiles.map((tile, index) => (
                <Tile
                    key={tile.person.userId}
                    {...tile}
                    frame={frames?.[index]}
                    isOverlay={!call.isGroup && index > 0}
                />
            ))}
        </View>
    );
}
