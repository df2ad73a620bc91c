import {z} from 'zod';

import {transactionSchema} from '#federation/inbound/transactions';
import {FEDERATION_V1} from '#federation/transport/client';
import {MAX_EVENT_BYTES, MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';

import {defineFederationRoute} from './route.ts';

/** 50 PDUs and 100 EDUs of the largest size, with room for unsigned data. */
const MAX_TRANSACTION_BYTES = 200 * MAX_EVENT_BYTES;

export const TRANSACTION_ROUTES = [
    defineFederationRoute({
        method: 'PUT',
        path: `${FEDERATION_V1}/send/:txnId`,
        maxBodyBytes: MAX_TRANSACTION_BYTES,
        params: z.object({txnId: z.string().max(MAX_IDENTIFIER_BYTES)}),
        body: transactionSchema,
        handler({services, origin, params, body}) {
            return services.federatedRooms.transactions.receiveTransaction({...body, ...params, origin});
        },
    }),
];
