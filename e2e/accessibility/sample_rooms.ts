import {buildPollResponse, buildPollStart} from '@polls/events';
import {buildEditContent, buildReplyContent} from '@test/app/relation_fixtures';
import {createImage} from '@test/media/images';
import {uploadFile} from '@test/media/media_requests';
import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendEvent, sendMention, sendText} from '@test/rooms/plaintext_requests';
import {changeMembership, createRoom, setState} from '@test/rooms/room_requests';
import {buildVoiceMessage} from '@test/voice/audio_files';

import type {Account, Homeserver} from '../support/homeserver';

export type SampleRooms = Awaited<ReturnType<typeof createSampleRooms>>;

export const ROOM_NAME = 'Interdepartmental working group on flood defence procurement';

const MESSAGE_TYPE = 'm.room.message';
const AGENDA_HTML = '<p><b>Agenda</b> for <a href="https://example.org">Friday</a></p><ol><li>Lot <code>FD-27</code></li></ol>';

async function sendAttachments(sender: Account, roomId: string): Promise<void> {
    const image = await createImage(640, 360, 'steelblue').png().toBuffer();
    const url = await uploadFile(sender, image, {contentType: 'image/png'});
    const contents = [
        {msgtype: 'm.image', body: 'site.png', url, info: {mimetype: 'image/png', size: image.length, w: 640, h: 360}},
        {msgtype: 'm.file', body: 'Tender evaluation report, final version.pdf', url, info: {mimetype: 'application/pdf', size: 482_000}},
        buildVoiceMessage(url, 'audio/ogg', 42_000),
    ];
    for (const content of contents) {
        await sendEvent(sender, roomId, MESSAGE_TYPE, content);
    }
}

/** Sends one message of each kind. */
async function fillTimeline(owner: Account, member: Account, roomId: string): Promise<void> {
    const agendaId = await sendText(member, roomId, 'Agenda', {format: 'org.matrix.custom.html', formatted_body: AGENDA_HTML});
    await setState(owner, roomId, 'm.room.pinned_events', {pinned: [agendaId]});
    const poll = buildPollStart({question: 'When shall we visit the site?', answers: ['Tuesday morning', 'Thursday'], kind: 'disclosed'});
    const vote = buildPollResponse(await sendEvent(owner, roomId, poll.type, poll.content), ['1']);
    await sendEvent(member, roomId, vote.type, vote.content);
    await sendAttachments(member, roomId);
    const replyId = await sendEvent(owner, roomId, MESSAGE_TYPE, buildReplyContent(agendaId, 'Agred'));
    await sendEvent(owner, roomId, MESSAGE_TYPE, buildEditContent(replyId, 'Agreed'));
    await sendEvent(member, roomId, 'm.reaction', {'m.relates_to': {rel_type: 'm.annotation', event_id: replyId, key: '👍'}});
    await sendReceipt(member, roomId, await sendMention(member, roomId, owner, 'Please sign by noon'));
}

/** Gives `owner` an invite, an encrypted room with a request to join, and a room with long names and every kind of message. */
export async function createSampleRooms(server: Homeserver, owner: Account) {
    const names = ['Maximiliane Featherstonehaugh-Papadopoulou', 'Bo Li', 'Omar Haddad'];
    const [member, invitee, outsider] = await Promise.all(names.map((name) => server.createAccount(name)));
    const knockRule = {type: 'm.room.join_rules', content: {join_rule: 'knock'}};
    const knockRoomId = await createRoom(owner, [member], {name: 'Legal', initial_state: [knockRule]});
    await changeMembership(outsider, knockRoomId, 'knock');
    const {roomId: invitedRoomId} = await member.post('/rooms', {name: 'Budget', invitees: [owner.userId]});

    const roomId = await createPlaintextRoom(owner, [member], {name: ROOM_NAME, topic: 'Tenders and site visits', visibility: 'public'});
    await changeMembership(owner, roomId, 'invite', invitee);
    await changeMembership(owner, roomId, 'ban', outsider);
    await fillTimeline(owner, member, roomId);
    return {roomId, knockRoomId, invitedRoomId, member};
}
