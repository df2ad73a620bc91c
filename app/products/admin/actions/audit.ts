import {runAction} from '@actions/run_action';
import {buildAdminPath, fetchAdminPage, guardAdminRequest} from '@admin/client';
import {auditEntrySchema} from '@chancery/protocol/audit_api';
import {AppError} from '@utils/errors';

import type {PageQuery} from '@admin/client';
import type {StoragePath, StoredFile} from '@typings/platform/file_storage';
import type {FileExporter} from '@typings/platform/files';
import type {Session, SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

const CSV_MIME_TYPE = 'text/csv';

/** A browser may read the file after `saveFile` has resolved, so it stays until the next export or start. */
const EXPORT_PATH: StoragePath = {directory: 'cache', name: 'audit_export'};

export function fetchAuditEntries(session: SessionContext, query: PageQuery) {
    return fetchAdminPage(session, buildAdminPath('audit'), auditEntrySchema, query);
}

async function downloadExport(session: Session, search: string): Promise<StoredFile> {
    const {storage} = session.files;
    await storage.deleteFile(EXPORT_PATH);
    await guardAdminRequest(session, session.client.getFile(`${buildAdminPath('audit', 'export')}?${new URLSearchParams({search})}`, {
        writeBytes: (bytes) => storage.appendBytes(EXPORT_PATH, new Uint8Array(bytes)),
    }));
    const file = await storage.openFile(EXPORT_PATH, CSV_MIME_TYPE);
    if (!file) {
        throw new AppError('server_error', 'The audit export has no content');
    }
    return file;
}

/** Saves all entries that match `search` as a CSV file. */
export function exportAuditEntries(session: Session, fileExporter: FileExporter, search: string): Promise<ActionResult> {
    return runAction(async () => {
        const file = await downloadExport(session, search);
        const name = `chancery-audit-${new Date().toISOString().slice(0, 'YYYY-MM-DD'.length)}.csv`;
        try {
            await fileExporter.saveFile({uri: file.uri, name, mimeType: CSV_MIME_TYPE});
        } finally {
            file.release();
        }
    });
}
