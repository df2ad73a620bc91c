import type {RequestHandler} from 'express';
import type {Socket} from 'node:net';

export const MAX_PIPELINED_REQUESTS = 32;

const waitingCounts = new WeakMap<Socket, number>();

function changeWaitingCount(socket: Socket, difference: number): number {
    const waitingCount = (waitingCounts.get(socket) ?? 0) + difference;
    waitingCounts.set(socket, waitingCount);
    return waitingCount;
}

/**
 * Node handles pipelined requests concurrently and buffers all their responses. Here each waits until the previous response has
 * been written, which is when Node assigns the connection to the next one.
 */
export const serialisePipelinedRequests: RequestHandler = ({socket}, response, next) => {
    if (response.socket) {
        next();
    } else if (changeWaitingCount(socket, 1) > MAX_PIPELINED_REQUESTS) {
        socket.destroy();
    } else {
        response.once('socket', () => {
            changeWaitingCount(socket, -1);
            next();
        });
    }
};
