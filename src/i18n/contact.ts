import type { Settings } from '@domain/schemas';

export const contactText = {
  optionsTitle: 'Contact options',
  optionsDetail: 'Name and reply address',
  optionsNote: 'Both are optional. They are only added to messages that you send to the developer.',
  name: 'Name',
  replyAddress: 'Reply address',
  invalidAddress:
    'That doesn’t look like an email address. Write it like name@example.com, or leave it empty.',
  composeTitle: 'Message the developer',
  composeDetail: 'Opens your mail app',
  composeNote:
    'Only what you write here and your contact options go into the message. No cycle data is attached. We can’t give medical advice.',
  subject: 'Subject',
  body: 'Message',
  emptyBody: 'Write a message first.',
  openMail: 'Open mail app',
  opened: 'Finish sending in your mail app',
  openFailed: 'Couldn’t prepare the message. Remove any unusual symbols and try again.',
  noMailApp: 'No mail app available',
  copy: 'Copy',
  copied: 'Message copied',
  formatCopyHint: (address: string) => `Copy your message, then send it to ${address} another way.`,
  formatBody(body: string, { contactName, contactReply }: Settings): string {
    const signature = [contactName, contactReply && `Reply to: ${contactReply}`]
      .filter(Boolean)
      .join('\n');
    return signature ? `${body}\n\n${signature}` : body;
  },
  formatCopiedText: (recipient: string, subject: string, body: string) =>
    `To: ${recipient}\nSubject: ${subject}\n\n${body}`,
};
