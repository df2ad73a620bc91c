import {AppError} from '@utils/errors';

export class FileTooLargeError extends AppError {
    readonly size: number;
    readonly limit: number;

    constructor(size: number, limit: number) {
        super('file_too_large', `The file has ${size} bytes, more than the upload limit of ${limit}`);
        this.name = 'FileTooLargeError';
        this.size = size;
        this.limit = limit;
    }
}
