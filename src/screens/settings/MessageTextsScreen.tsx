import { useState } from 'react';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';
import { MAX_MESSAGE_LENGTH } from '@domain/limits';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { defaultMessages } from '@i18n/notifications';
import { messageFieldLabel, settingsText } from '@i18n/settings';

const FIELD_ORDER = ['change', 'remove', 'apply'] as const;

export function MessageTextsScreen() {
  const { actions } = useAppStore();
  const savedMessages = useInitialData().settings.messages;
  const [messages, setMessages] = useState(savedMessages);
  return (
    <FormScreen
      title={settingsText.messageTexts}
      hasUnsavedEdits={FIELD_ORDER.some((type) => messages[type] !== savedMessages[type])}
      onSave={() => actions.setMessages(messages)}
    >
      <Footnote text={settingsText.messageTextsNote} />
      {FIELD_ORDER.map((type) => (
        <Card key={type}>
          <TextField
            label={messageFieldLabel[type]}
            placeholder={defaultMessages[type]}
            value={messages[type]}
            maxLength={MAX_MESSAGE_LENGTH}
            lineCount={2}
            onChangeText={(text) => {
              setMessages({ ...messages, [type]: text });
            }}
          />
        </Card>
      ))}
    </FormScreen>
  );
}
