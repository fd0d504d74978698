import { credentialsSchema } from '@cairnwell/core/accounts';
import { writeHealthStoreOwner } from '@/features/health';
import { DEMO_ACCOUNT } from '../demoAccount';
import type { FakeServices } from '../fakes/createFakeServices';

/** A literal, because reading `loginEndpoint` on every request would evaluate its schemas. */
const LOGIN_PATH = '/auth/login';

/** Connects the health store when `response` signs in the demo account, so that Home has steps. */
export async function grantDemoHealthAccess(
  services: FakeServices,
  response: Response,
): Promise<void> {
  if (!response.ok || !response.url.endsWith(LOGIN_PATH)) return;
  const { account } = credentialsSchema.parse(await response.clone().json());
  if (account.email !== DEMO_ACCOUNT.email) return;
  await writeHealthStoreOwner(services, account.id);
  await services.healthStore.requestAccess({ includesVitals: true });
}
