/** The server's limit for readings, record ids or points in one request. */
export const MAX_BATCH_SIZE = 1000;
