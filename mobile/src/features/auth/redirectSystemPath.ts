import { AUTH_RETURN_PATH } from '@cairnwell/core/appLinks';

/** Keeps the router from opening the sign-in return link, which `AuthBrowserService` consumes. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(AUTH_RETURN_PATH)) return path;
  return initial ? '/' : null;
}
