import {EntitySchema} from 'typeorm';

/** Both tables are described in rooms/store/search_index.ts. */
const SearchDocumentEntity = new EntitySchema({
    name: 'SearchDocument',
    tableName: 'search_documents',
    columns: {
        eventId: {name: 'event_id', type: 'text', primary: true},
        historyPosition: {name: 'history_position', type: 'bigint'},
        historyOffset: {name: 'history_offset', type: 'bigint'},
        key: {type: 'text'},
        scopes: {type: 'text', array: true},
        words: {type: 'tsvector'},
    },
    indices: [{name: 'search_documents_words_idx', synchronize: false}],
});

const SearchBacklogEntity = new EntitySchema({
    name: 'SearchBacklog',
    tableName: 'search_backlog',
    columns: {
        id: {type: 'bigint', primary: true, generated: 'increment'},
        eventId: {name: 'event_id', type: 'text'},
    },
});

export const SEARCH_ENTITIES = [SearchDocumentEntity, SearchBacklogEntity];
