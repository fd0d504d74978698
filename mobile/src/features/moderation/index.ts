export { BlockedAuthorsRow } from './BlockedAuthorsRow';
export { BlockedAuthorsScreen } from './BlockedAuthorsScreen';
export { PostOptionsButton } from './PostOptionsButton';
