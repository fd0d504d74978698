import * as z from 'zod';

/** Body of every response with a status of 400 or above. */
export const errorResponseSchema = z.object({
  error: z.object({
    /** Stable snake_case identifier. A string, so that an older app can read a newer code. */
    code: z.string(),
    /** Text that the app may show to the user. */
    message: z.string(),
    /** Messages keyed by the dotted path of the invalid field. */
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});
export type ErrorDetail = z.infer<typeof errorResponseSchema>['error'];

export const emptyResponseSchema = z.object({});
