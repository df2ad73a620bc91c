export type SampleUser = {
    username: string;
    displayName: string;
    admin?: boolean;
};

export type SampleRoom = {
    name: string;
    topic: string;
    visibility: 'public' | 'private';
    alias?: string;
    isFederated: boolean;

    /** Usernames. The first one creates the room. */
    members: [string, ...string[]];

    /** The server has no room keys, so a room with sample messages is unencrypted. Every other room is encrypted. */
    messages?: Array<{sender: string; body: string}>;
};

export type SampleOrganisation = {
    title: string;
    mailDomain: string;
    users: SampleUser[];

    /** People at the identity provider. Their accounts are created when they first sign in. */
    ssoUsers: SampleUser[];

    /** Accounts without a password, which sign in with a mailed code. */
    codeUsers: SampleUser[];
    rooms: SampleRoom[];
};

const COUNCIL: SampleOrganisation = {
    title: 'Northbridge City Council',
    mailDomain: 'northbridge.example',
    users: [
        {username: 'amara', displayName: 'Amara Okafor', admin: true},
        {username: 'ben', displayName: 'Ben Lindqvist'},
        {username: 'chloe', displayName: 'Chloé Marchand'},
        {username: 'daniel', displayName: 'Daniel Novak'},
    ],
    ssoUsers: [
        {username: 'elena', displayName: 'Elena Petrova', admin: true},
        {username: 'felix', displayName: 'Felix Müller'},
    ],
    codeUsers: [{username: 'grace', displayName: 'Grace Adeyemi'}],
    rooms: [
        {
            name: 'Budget planning',
            topic: 'Drafts and figures for the finance committee',
            visibility: 'private',
            isFederated: false,
            members: ['amara', 'ben', 'chloe'],
        },
        {
            name: 'Harbour bridge repairs',
            topic: 'Schedule, closures and contractors',
            visibility: 'private',
            isFederated: true,
            members: ['ben', 'amara', 'daniel'],
        },
        {
            name: 'Cycling club',
            topic: 'Rides after work, all speeds welcome',
            visibility: 'public',
            alias: 'cycling',
            isFederated: false,
            members: ['daniel', 'chloe'],
        },
        {
            name: 'Noticeboard',
            topic: 'Public notices for all staff',
            visibility: 'public',
            alias: 'noticeboard',
            isFederated: false,
            members: ['amara', 'ben', 'chloe', 'daniel'],
            messages: [
                {sender: 'amara', body: 'The east entrance is closed this week. Please use the one on Market Street.'},
                {sender: 'chloe', body: 'Is the bicycle shed still open?'},
                {sender: 'amara', body: 'Yes, through the courtyard.'},
            ],
        },
    ],
};

const SUPPLIER: SampleOrganisation = {
    title: 'Halden Engineering',
    mailDomain: 'halden.example',
    users: [
        {username: 'priya', displayName: 'Priya Raman', admin: true},
        {username: 'tomas', displayName: 'Tomás Ferreira'},
    ],
    ssoUsers: [{username: 'uma', displayName: 'Uma Solberg'}],
    codeUsers: [],
    rooms: [
        {
            name: 'Halden customer desk',
            topic: 'Questions from our customers',
            visibility: 'public',
            alias: 'customers',
            isFederated: true,
            members: ['priya', 'tomas'],
        },
    ],
};

export const SAMPLE_ORGANISATIONS = [COUNCIL, SUPPLIER];

export function getSampleAddress(organisation: SampleOrganisation, username: string): string {
    return `${username}@${organisation.mailDomain}`;
}
