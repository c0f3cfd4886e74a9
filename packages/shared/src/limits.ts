/** The app counts text in UTF-16 code units. zod counts code points, which is never stricter. */
export const MAX_ITEM_TEXT_LENGTH = 100_000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_DELIMITER_LENGTH = 200;
export const MAX_DICTIONARY_FIELD_LENGTH = 500;
export const MAX_SELECTION_NAME_LENGTH = 200;
/** Keeps a saved selection's JSON below that of the longest item. */
export const MAX_SELECTION_ITEM_COUNT = 10_000;

export const MAX_SYNC_CHANGE_COUNT = 2_000;
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;
export const MAX_MEDIA_OBJECT_BYTES = 25 * 1024 * 1024;
export const MAX_ACCOUNT_RECORD_COUNT = 1_000_000;
export const MAX_ACCOUNT_MEDIA_BYTES = 1024 * 1024 * 1024;
export const MAX_ACCOUNT_MEDIA_OBJECT_COUNT = 100_000;

/** The server rejects a timestamp that is further ahead of its own clock. */
export const MAX_CLOCK_SKEW_MS = 60_000;
