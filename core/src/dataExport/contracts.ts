import * as z from 'zod';
import type { Endpoint } from '../api';

const exportContract = { method: 'GET', access: 'active', response: z.string() } as const;

/** Keyed by file extension. Error code: `rate_limited`. */
export const exportEndpoints = {
  json: {
    ...exportContract,
    path: '/account/export.json',
    summary: 'Export all data of the account',
    fileType: 'application/json',
  },
  csv: {
    ...exportContract,
    path: '/account/export.csv',
    summary: 'Export doses and weights',
    fileType: 'text/csv',
  },
} satisfies Record<string, Endpoint>;
export type ExportFormat = keyof typeof exportEndpoints;
