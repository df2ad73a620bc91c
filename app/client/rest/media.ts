import {z} from 'zod';

import {buildDownloadPath, parseMxcUri} from '@chancery/protocol/media_api';
import {parseResponse} from '@client/http';

import type {RestClient} from './client';
import type {MediaAddress} from '@chancery/protocol/media_api';

const uploadSchema = z.object({mxcUri: z.string().refine(parseMxcUri)});

/** For data that fits in memory. Resolves with its `mxc://` URI. */
export async function uploadBytes(client: RestClient, bytes: Uint8Array): Promise<string> {
    return parseResponse(uploadSchema, await client.request('POST', '/media', new Uint8Array(bytes))).mxcUri;
}

export function downloadBytes(client: RestClient, address: MediaAddress): Promise<Uint8Array> {
    return client.getBytes(buildDownloadPath(address));
}
