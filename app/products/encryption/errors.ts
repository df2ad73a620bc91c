/** No room key was shared, because the cross-signing identities of `userIds` changed and the change is not acknowledged. */
export class IdentityChangedError extends Error {
    readonly userIds: string[];

    constructor(userIds: string[]) {
        super(`Unacknowledged cross-signing identity change for ${userIds.join(', ')}`);
        this.name = 'IdentityChangedError';
        this.userIds = userIds;
    }
}
