import * as z from 'zod';

export const MAX_GROUP_RESULTS = 10;

const groupSchema = z.object({
    groupId: z.string(),
    displayName: z.string(),

    /** Tells equally named LDAP groups apart. Null for a SCIM group. */
    distinguishedName: z.string().nullable(),
    memberCount: z.int(),
});

/** Response of `GET /admin/groups?search=`. */
export const groupListSchema = z.object({groups: z.array(groupSchema)});

/** Response of `GET /admin/rooms/:roomId/groups`. `pendingCount` counts the invitations and removals that are still due. */
export const roomGroupsSchema = groupListSchema.extend({pendingCount: z.int()});

export type GroupSummary = z.output<typeof groupSchema>;
export type RoomGroupList = z.output<typeof roomGroupsSchema>;
