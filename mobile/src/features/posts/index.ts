export { PostFeed } from './PostFeed';
export { PostFormLayout } from './PostFormLayout';
export { getAvailablePost, PostStatus } from './PostStatus';
export { useFormDraft, useInitialDraft } from './useFormDraft';
