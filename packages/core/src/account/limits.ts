export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 60;

/** Digits in a mailed code. Six could be guessed in a few years by asking for code after code. */
export const CODE_LENGTH = 8;
export const CODE_LIFE_MIN = 10;
export const MAX_CODE_TRIES = 5;
