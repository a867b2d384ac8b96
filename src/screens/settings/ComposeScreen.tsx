import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { TextField } from '@components/form/TextField';
import { useFormExit } from '@components/form/useFormExit';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { Footnote } from '@components/ui/Footnote';
import { StackScreen } from '@components/ui/StackScreen';
import { useToastPresenter } from '@components/ui/ToastHost';
import { DEVELOPER_EMAIL_ADDRESS } from '@constants/app';
import { createMailtoUrl, MAX_MAIL_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@domain/mailMessage';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { contactText } from '@i18n/contact';

export function ComposeScreen() {
  const { clipboard, mailComposer } = useAppStore().services;
  const settings = useSettings();
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const [subject, setSubject] = useState('');
  const [body, setBody] = useState('');
  const [status, setStatus] = useState<'editing' | 'emptyBody' | 'noMailApp'>('editing');
  /** The text that last reached the mail app or the clipboard, which leaving cannot lose. */
  const [handedOverText, setHandedOverText] = useState('');
  const { discardSheet } = useFormExit(subject + body !== handedOverText);
  const message = {
    recipient: DEVELOPER_EMAIL_ADDRESS,
    subject,
    body: contactText.formatBody(body, settings),
  };

  function finishHandover(toastMessage: string) {
    setStatus('editing');
    setHandedOverText(subject + body);
    showToast({ message: toastMessage });
  }

  function openMailApp() {
    if (body.trim() === '') {
      setStatus('emptyBody');
      return;
    }
    run(async () => {
      if (await mailComposer.openComposer(createMailtoUrl(message))) {
        finishHandover(contactText.opened);
      } else {
        setStatus('noMailApp');
      }
    }, contactText.openFailed);
  }

  function copyMessage() {
    clipboard.copyText(contactText.formatCopiedText(message.recipient, subject, message.body));
    finishHandover(contactText.copied);
  }

  return (
    <StackScreen
      title={contactText.composeTitle}
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button label={contactText.openMail} icon={Mail} onPress={openMailApp} />
        </>
      }
    >
      <Card>
        <TextField
          label={contactText.subject}
          value={subject}
          maxLength={MAX_SUBJECT_LENGTH}
          onChangeText={setSubject}
        />
        <TextField
          label={contactText.body}
          value={body}
          maxLength={MAX_MAIL_BODY_LENGTH}
          lineCount={6}
          errorMessage={status === 'emptyBody' && body.trim() === '' ? contactText.emptyBody : null}
          onChangeText={setBody}
        />
      </Card>
      <Footnote text={contactText.composeNote} />
      {status === 'noMailApp' && (
        <ConfirmationSheet
          title={contactText.noMailApp}
          message={contactText.formatCopyHint(message.recipient)}
          confirmLabel={contactText.copy}
          onConfirm={copyMessage}
          onClose={() => {
            setStatus('editing');
          }}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}
