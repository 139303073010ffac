export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_PASSWORD_FAILURES = 10;
export const PASSWORD_FAILURE_WINDOW_MINUTES = 15;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_DAY = 10;
export const RESEND_INTERVAL_SECONDS = 60;

export const MAX_MEMBER_IMPORT_ROWS = 5000;
