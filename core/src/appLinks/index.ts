// Read at launch and by the native configuration, so this module imports nothing.

/** The iOS bundle identifier and the Android package name. */
export const APP_IDENTIFIER = 'uk.cairnwell.app';
/** The path of the Universal Link and App Link that ends an Apple or Google sign-in. */
export const AUTH_RETURN_PATH = '/auth/return';
export const APP_SCHEME = 'cairnwell';
/** What Android delivers, to this package only, when the user taps the sign-in page's button. */
export const AUTH_FALLBACK_URL = `${APP_SCHEME}:/${AUTH_RETURN_PATH}`;
