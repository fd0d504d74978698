export const onlineText = {
  offline: 'Offline',
  failed: 'Couldn’t load this',
  signInAgain: 'Sign in again',
};
