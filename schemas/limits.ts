export const MINUTES_PER_HOUR = 60;
export const MAX_MINUTES_PER_DAY = 1440;
export const MAX_COUNT = 999;
export const MAX_TIMER_ADD_MINUTES = 600;

export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PHONE_NOTE_LENGTH = 200;
export const MAX_CALL_NOTES_LENGTH = 5000;
export const MAX_VISIT_NOTES_LENGTH = 2000;
export const MAX_TOPIC_LENGTH = 200;
export const MAX_PUBLICATION_TITLE_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;

export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;
