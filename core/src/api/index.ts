export type { Endpoint, EndpointInput, EndpointResponse } from './endpoint';
export { emptyResponseSchema, errorResponseSchema, type ErrorDetail } from './responses';
