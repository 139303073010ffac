export const MAX_IMAGE_MEGABYTES = 15;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 52;
export const IMAGE_LONG_EDGE_PIXELS = 2048;
export const IMAGE_TOO_LARGE_MESSAGE = `Choose an image of at most ${MAX_IMAGE_MEGABYTES} MB`;
