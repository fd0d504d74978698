import { getDatabaseName, getPorts } from '../../dev/backend/environment';

export const PORTS = getPorts(8180);
export const DATABASE_NAME = getDatabaseName('cairnwell_e2e');

export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;

/** Served beside the preview, so that test workers need not load the server's modules. */
export const SEED_PATH = '/e2e/seed-account';
