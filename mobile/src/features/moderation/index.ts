export { BlockedAuthorsRow } from './BlockedAuthorsRow';
export { BlockedAuthorsScreen } from './BlockedAuthorsScreen';
export { PostOptionsButton } from './PostOptionsButton';
export { useUnavailablePostHandler } from './useUnavailablePostHandler';
