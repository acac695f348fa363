// These equal the limits in server/nail_reports/models.py.
export const MAX_LOCATION_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_FASTENER_LENGTH = 80;
export const MAX_ITEM_NOTE_LENGTH = 500;
export const MAX_RESOLUTION_NOTE_LENGTH = 1000;
export const MAX_ITEM_COUNT = 100;
export const MAX_PHOTO_COUNT = 6;
export const MIN_SPACING_IN = 0.25;
export const MAX_SPACING_IN = 96;
