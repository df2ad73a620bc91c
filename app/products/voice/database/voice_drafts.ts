import type {Reader, Transaction} from '@database/transaction';
import type {StopReason, VoiceDraft, Waveform} from '@voice/types';

/** The duration is not stored, because after a kill only the file has it. */
export type StoredVoiceDraft = Omit<VoiceDraft, 'durationMs'>;

type VoiceDraftRow = {room_id: string; file_name: string; waveform: string; stop_reason: StopReason};

export async function readVoiceDrafts(reader: Reader): Promise<StoredVoiceDraft[]> {
    return (await reader.query<VoiceDraftRow>('SELECT * FROM voice_drafts')).map((row) => ({
        roomId: row.room_id,
        fileName: row.file_name,
        waveform: JSON.parse(row.waveform) as Waveform,
        stopReason: row.stop_reason,
    }));
}

export async function storeVoiceDraft(transaction: Transaction, {roomId, fileName, waveform, stopReason}: StoredVoiceDraft): Promise<void> {
    const sql = 'REPLACE INTO voice_drafts (room_id, file_name, waveform, stop_reason) VALUES (?, ?, ?, ?)';
    await transaction.query(sql, roomId, fileName, waveform, stopReason);
}

export async function deleteVoiceDraft(transaction: Transaction, fileName: string): Promise<void> {
    await transaction.query('DELETE FROM voice_drafts WHERE file_name = ?', fileName);
}
