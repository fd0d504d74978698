export interface MailContent {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
}
