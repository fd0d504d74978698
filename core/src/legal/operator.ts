import * as z from 'zod';
import type { Endpoint } from '../api';
import type { PolicySection } from './legalDocument';

const operatorSchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string(),
  /** Absent when the deployment has no model. */
  coachProviderName: z.string().optional(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorEndpoint = {
  method: 'GET',
  path: '/legal/operator',
  summary: 'Get the organisation that runs this service',
  access: 'public',
  response: operatorSchema,
} satisfies Endpoint;

/** Returns the last section of every document. `operator` is undefined while the app is offline. */
export function buildOperatorSection(operator: Operator | undefined): PolicySection {
  return {
    heading: 'Who we are',
    blocks: operator
      ? [
          `Cairnwell is run by ${operator.name}, ${operator.address}. We are the controller of your personal information.`,
          `For questions, requests and complaints, email ${operator.email}.`,
          ...(operator.coachProviderName
            ? [`Our AI provider is ${operator.coachProviderName}. It writes the coach’s replies.`]
            : []),
        ]
      : ['Our name and contact details appear here when you’re online.'],
  };
}
