// An outdated device runs today's code, but receives one entity, field, enum value and list member
// under names that it does not know. Its upgrade gives them their real names.

const UNKNOWN_NAME_PREFIX = 'newer_';
const NEWER_NAME_PATTERN = /\b(customFood|kcalGoal|watch|vomiting)\b/g;

export function obscureNewerNames(json: string) {
  return json.replace(NEWER_NAME_PATTERN, `${UNKNOWN_NAME_PREFIX}$1`);
}

export function restoreNewerNames(json: string) {
  return json.replaceAll(UNKNOWN_NAME_PREFIX, '');
}
