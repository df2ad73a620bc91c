import {z} from 'zod';

import {isInvalidInputError} from '#federation/transport/errors';
import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {isJsonObject} from '@chancery/protocol/events';

import type {Logger} from 'pino';

/**
 * `origin` is authenticated and on the allow-list; the handler must check that the users in `content` belong to it.
 * An EDU can arrive more than once. A `MatrixError` with a 4xx status other than 429 drops the EDU. Any other error
 * fails the transaction, so that the peer sends it again.
 */
type EduHandler<Content> = (origin: string, content: Content) => Promise<void>;

const eduSchema = z.object({edu_type: z.string(), content: z.unknown()});

/** Returns undefined for an EDU that does not come from one user. */
function getAuthor(edu: unknown): unknown {
    return isJsonObject(edu) && isJsonObject(edu.content) ? edu.content.sender ?? edu.content.user_id : undefined;
}

export class EduRegistry {
    readonly #logger: Logger;
    readonly #handlers = new Map<string, EduHandler<unknown>>();

    constructor({logger}: {logger: Logger}) {
        this.#logger = logger;
    }

    /** `handler` receives only content that is valid canonical JSON and matches `contentSchema`. */
    registerHandler<Content>(eduType: string, contentSchema: z.ZodType<Content>, handler: EduHandler<Content>): void {
        this.#handlers.set(eduType, (origin, content) => handler(origin, contentSchema.parse(JSON.parse(encodeCanonicalJson(content)))));
    }

    /** The EDUs of one user keep their order. All others run concurrently, so that they share commits. */
    async dispatchEdus(origin: string, edus: unknown[]): Promise<void> {
        await Promise.all(Map.groupBy(edus, (edu) => getAuthor(edu) ?? edu).values().map(async (orderedEdus) => {
            for (const edu of orderedEdus) {
                await this.#dispatchEdu(origin, edu);
            }
        }));
    }

    /** Ignores an EDU that is malformed or of an unregistered type. */
    async #dispatchEdu(origin: string, value: unknown): Promise<void> {
        try {
            const edu = eduSchema.parse(value);
            await this.#handlers.get(edu.edu_type)?.(origin, edu.content);
        } catch (error) {
            if (!isInvalidInputError(error)) {
                throw error;
            }
            this.#logger.warn({err: error, origin}, 'Dropped an invalid EDU');
        }
    }
}
