import {EntitySchema} from 'typeorm';

import {referenceUser} from './accounts.ts';

const BLOB_ID_COLUMN = {name: 'blob_id', type: 'uuid', primary: true} as const;

/** Every blob that may exist in the media store. `expiresTs` is null while a `Media` row references the blob. */
export const MediaBlobEntity = new EntitySchema<{blobId: string; expiresTs: number | null}>({
    name: 'MediaBlob',
    tableName: 'media_blobs',
    columns: {
        blobId: BLOB_ID_COLUMN,
        expiresTs: {name: 'expires_ts', type: 'bigint', nullable: true},
    },
    indices: [{name: 'media_blobs_expires_idx', columns: ['expiresTs'], where: 'expires_ts IS NOT NULL'}],
});

/** The contents of the PostgreSQL media store. */
export const MediaChunkEntity = new EntitySchema<{blobId: string; chunkIndex: number; bytes: Buffer}>({
    name: 'MediaChunk',
    tableName: 'media_chunks',
    columns: {
        blobId: BLOB_ID_COLUMN,
        chunkIndex: {name: 'chunk_index', type: 'integer', primary: true},
        bytes: {type: 'bytea'},
    },
});

export type Media = {
    blobId: string;
    serverName: string;
    mediaId: string;

    /** `original`, or the parameters of a thumbnail. */
    variant: string;
    contentType: string;
    fileName: string | null;
    byteCount: number;
    uploaderId: string | null;
    createdTs: number;

    /** Set for remote media and thumbnails, which may be evicted. Null for uploads. */
    cacheAccessTs: number | null;
};

export const MediaEntity = new EntitySchema<Media>({
    name: 'Media',
    tableName: 'media',
    columns: {
        blobId: BLOB_ID_COLUMN,
        serverName: {name: 'server_name', type: 'text'},
        mediaId: {name: 'media_id', type: 'text'},
        variant: {type: 'text'},
        contentType: {name: 'content_type', type: 'text'},
        fileName: {name: 'file_name', type: 'text', nullable: true},
        byteCount: {name: 'byte_count', type: 'bigint'},
        uploaderId: {name: 'uploader_id', type: 'text', nullable: true},
        createdTs: {name: 'created_ts', type: 'bigint'},
        cacheAccessTs: {name: 'cache_access_ts', type: 'bigint', nullable: true},
    },
    indices: [
        {name: 'media_address_idx', columns: ['serverName', 'mediaId', 'variant'], unique: true},
        {name: 'media_cache_access_idx', columns: ['cacheAccessTs'], where: 'cache_access_ts IS NOT NULL'},
    ],
    foreignKeys: [{name: 'media_blob_id_fkey', target: 'MediaBlob', columnNames: ['blobId'], referencedColumnNames: ['blobId']}],
});

/** A media ID that has been issued before its content is uploaded. */
export const MediaReservationEntity = new EntitySchema<{mediaId: string; userId: string; expiresTs: number}>({
    name: 'MediaReservation',
    tableName: 'media_reservations',
    columns: {
        mediaId: {name: 'media_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text'},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
    indices: [{name: 'media_reservations_user_idx', columns: ['userId']}],
    foreignKeys: [referenceUser('media_reservations_user_id_fkey')],
});

export const MEDIA_ENTITIES = [MediaBlobEntity, MediaChunkEntity, MediaEntity, MediaReservationEntity];
