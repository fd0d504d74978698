export {
  blockAuthorEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  POST_REPORT_REASONS,
  reportPostEndpoint,
  type AuthorBlock,
  type PostReference,
  type PostReportReason,
} from './contracts';
export {
  idParamsSchema,
  MAX_POST_TITLE_LENGTH,
  postCursorSchema,
  postInputSchema,
  postSchema,
  type Author,
  type Post,
  type PostKind,
} from './posts';
