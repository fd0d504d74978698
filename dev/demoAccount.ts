/** The login that `npm run dev` seeds. The preview bundles this module, so it imports nothing. */
export const DEMO_ACCOUNT = { email: 'demo@cairnwell.test', password: 'cairnwell-demo' } as const;
