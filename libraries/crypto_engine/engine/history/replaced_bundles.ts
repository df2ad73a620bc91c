/** Imports a bundle whose event `OlmMachine` has replaced with a later one. Like a backup, this records no key supplier. */
import {Attachment, EncryptedAttachment, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import type {JsonObject} from '@chancery/protocol/events';

type ReplacedBundle = {roomId: string; ciphertext: Uint8Array; encryptionInfo: string};

/** Throws if the bundle is invalid, and ignores the keys of other rooms. The caller must authenticate the sending device. */
export async function importReplacedBundle(machine: OlmMachine, {roomId, ciphertext, encryptionInfo}: ReplacedBundle): Promise<void> {
    using attachment = new EncryptedAttachment(ciphertext, encryptionInfo);
    const bundle = JSON.parse(new TextDecoder().decode(Attachment.decrypt(attachment))) as {room_keys: JsonObject[]};
    const exportedKeys = bundle.room_keys.filter((key) => key.room_id === roomId).map((key) => ({...key, 'm.shared_history': true}));
    (await machine.importExportedRoomKeys(JSON.stringify(exportedKeys), () => undefined)).free();
}
