export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_PASSWORD_FAILURES = 10;
export const PASSWORD_FAILURE_WINDOW_MINUTES = 15;

export const SESSION_IDLE_TIMEOUT_DAYS = 180;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_DAY = 10;
export const RESEND_INTERVAL_SECONDS = 60;

/** Twice what a hall of 300 people on one Wi-Fi would send. */
export const MAX_APPLICATIONS_PER_DAY_PER_IP = 600;
/** From all addresses together. Only applications that are still pending count. */
export const MAX_APPLICATIONS_PER_DAY = 2000;

export const MAX_MEMBER_IMPORT_ROWS = 5000;
