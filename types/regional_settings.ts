export type RegionalSettings = {
    regionCode?: string;

    /** An IANA time zone name. */
    timeZone: string;
    uses24HourClock: boolean;
};
