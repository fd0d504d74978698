import type * as z from 'zod';

/** One HTTP operation. The server registers its route from it and the app calls it by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Fastify path syntax, such as `/recipes/:id`. */
  path: string;
  summary: string;
  /** `pending` also admits accounts that have not passed the age gate and consent. */
  access: 'public' | 'pending' | 'active';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Media type under which the caller sends the JSON `body`. Defaults to `application/json`. */
  bodyType?: string;
  response: z.ZodType;
  /** Media type of a response that the server streams and the caller receives as text. */
  fileType?: string;
}

type RequestPart = 'params' | 'query' | 'body';

/** The parts that a caller of `Contract` must supply. */
export type EndpointInput<Contract extends Endpoint> = {
  [Part in RequestPart & keyof Contract]: z.input<Contract[Part]>;
};

export type EndpointResponse<Contract extends Endpoint> = z.output<Contract['response']>;
