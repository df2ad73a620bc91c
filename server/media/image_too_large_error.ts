import {MatrixError} from '@chancery/protocol/errors';

export class ImageTooLargeError extends MatrixError {
    constructor(limit: string) {
        super(413, 'M_TOO_LARGE', `Cannot make a thumbnail of an image that exceeds ${limit}`);
    }
}
