/** Name of the device value that holds the `SessionDraft`. */
export const SESSION_DRAFT_KEY = 'strengthSessionDraft';
