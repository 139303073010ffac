import * as z from 'zod';

/** For `schema.response`. Without it, the OpenAPI document would list status 200. */
export const NO_CONTENT_RESPONSE = { 204: z.undefined() };
