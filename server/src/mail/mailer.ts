export interface MailContent {
  subject: string;
  text: string;
}

/** The mail server permanently refused the recipient. Any other failure is an outage. */
export class RecipientRejectedError extends Error {
  override readonly name = 'RecipientRejectedError';
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
}
