import { DEMO_DAY_COUNT } from '../../dev/backend/seed/context';

export const NEW_ACCOUNT = { now: '2027-03-11T13:30' };
export const DEMO_ACCOUNT = { ...NEW_ACCOUNT, dayCount: DEMO_DAY_COUNT };
