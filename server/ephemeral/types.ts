import type {AccountData} from '#accounts/account_data';
import type {Outbox} from '#federation/outbox/outbox';
import type {RoomGraph} from '#rooms/room_graph';
import type {Infrastructure} from '#services';
import type {ReceiptTypeName} from '@chancery/protocol/read_state';

export type EphemeralDependencies = Infrastructure & {accountData: AccountData; graph: RoomGraph; outbox: Outbox};

export type Receipt = {
    roomId: string;
    userId: string;
    type: ReceiptTypeName;
    threadId: string;
    eventId: string;
    ts: number;
};
