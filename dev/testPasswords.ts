/** The password of accounts that tests create. The stored-format fixtures hold its hash. */
export const TEST_PASSWORD = 'correct horse battery';

/** A second valid password, for tests that change or mistype `TEST_PASSWORD`. */
export const OTHER_TEST_PASSWORD = 'violet ladder harbour';
