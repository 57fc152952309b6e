export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
