export type Page<Item> = {
    items: Item[];

    /** Absent on the last page. */
    nextToken?: string;
};
