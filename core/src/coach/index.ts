export {
  CHAT_ROLES,
  clearCoachMessagesEndpoint,
  coachMessageTextSchema,
  DECLINED_CATEGORIES,
  isEscalation,
  listCoachMessagesEndpoint,
  MAX_COACH_MESSAGE_LENGTH,
  postCoachMessageEndpoint,
  REPLY_KINDS,
  REPORT_REASONS,
  reportCoachReplyEndpoint,
  type CoachExchange,
  type DeclinedCategory,
  type ReplyKind,
  type ReportReason,
} from './contracts';
export { COACH_LINK_PATHS, parseReplyLink, type ReplyLink } from './links';
export {
  datedQuerySchema,
  getTopicScreen,
  recordQuerySchema,
  TOPIC_TRACKERS,
  type DatedQuery,
  type RecordQuery,
  type RecordTopic,
} from './recordQuery';
