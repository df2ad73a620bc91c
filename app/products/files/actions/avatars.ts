import {setRoomState} from '@actions/remote/room_state';
import {runAction} from '@actions/run_action';
import {EventType} from '@chancery/protocol/events';
import {uploadFile} from '@client/rest/media';
import {deleteAvatarUrl, putAvatarUrl} from '@client/rest/users';

import {compressImage} from './compress_image';
import {assertWithinUploadLimit} from './upload_limit';

import type {FileSession} from '@files/types';
import type {PickedFile} from '@typings/platform/files';
import type {ActionResult} from '@utils/errors';

const MAX_AVATAR_SIDE = 768;

/** Matrix has no encrypted avatars. */
async function uploadAvatar(session: FileSession, picture: PickedFile): Promise<string> {
    const {uri, mimeType, size, release} = await compressImage(session.files.encoder, picture, MAX_AVATAR_SIDE);
    try {
        await assertWithinUploadLimit(session, size);
        return await uploadFile(session.client, {uri, mimeType});
    } finally {
        release();
    }
}

/** Removes the avatar if there is no `picture`. */
export function changeProfileAvatar(session: FileSession, picture?: PickedFile): Promise<ActionResult> {
    const {client, account: {userId}} = session;
    return runAction(async () => {
        await (picture ? putAvatarUrl(client, userId, await uploadAvatar(session, picture)) : deleteAvatarUrl(client, userId));
    });
}

/** Removes the avatar if there is no `picture`. */
export function changeRoomAvatar(session: FileSession, roomId: string, picture?: PickedFile): Promise<ActionResult> {
    return runAction(async () => {
        await setRoomState(session, roomId, EventType.Avatar, picture ? {url: await uploadAvatar(session, picture)} : {});
    });
}
