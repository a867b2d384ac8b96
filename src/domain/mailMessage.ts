import * as v from 'valibot';

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MAIL_BODY_LENGTH = 2000;

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

const emailSchema = v.pipe(v.string(), v.rfcEmail(), v.regex(/@.+\../));

export function isEmailAddress(text: string): boolean {
  return v.is(emailSchema, text);
}

/** `encodeURIComponent` throws for an unpaired surrogate, which a truncated emoji leaves. */
function encodeField(text: string): string {
  return encodeURIComponent(text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD'));
}

/** Builds an RFC 6068 link. Line breaks become CRLF in the body and spaces in the subject. */
export function createMailtoUrl({ recipient, subject, body }: MailMessage): string {
  const encodedRecipient = encodeField(recipient.replace(/\s/g, '')).replace('%40', '@');
  const encodedSubject = encodeField(subject.replace(/[\r\n]+/g, ' '));
  const encodedBody = encodeField(body.replace(/\r\n|\r|\n/g, '\r\n'));
  return `mailto:${encodedRecipient}?subject=${encodedSubject}&body=${encodedBody}`;
}
