export const MAX_THREAD_TITLE_LENGTH = 150;

export const MAX_POST_BODY_LENGTH = 10_000;

/** Threads and replies together, per member. */
export const MAX_POSTS_PER_MINUTE = 10;
