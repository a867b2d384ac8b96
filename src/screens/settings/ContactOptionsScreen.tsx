import { useState } from 'react';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';
import { MAX_CONTACT_LENGTH } from '@domain/limits';
import { isEmailAddress } from '@domain/mailMessage';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { contactText } from '@i18n/contact';

export function ContactOptionsScreen() {
  const { actions } = useAppStore();
  const { contactName, contactReply } = useInitialData().settings;
  const [name, setName] = useState(contactName);
  const [address, setAddress] = useState(contactReply);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isAddressValid = address.trim() === '' || isEmailAddress(address.trim());
  return (
    <FormScreen
      title={contactText.optionsTitle}
      hasUnsavedEdits={name !== contactName || address !== contactReply}
      validate={() => {
        setWasSubmitted(true);
        return isAddressValid;
      }}
      onSave={() =>
        actions.updateSettings({ contactName: name.trim(), contactReply: address.trim() })
      }
    >
      <Card>
        <TextField
          label={contactText.name}
          value={name}
          maxLength={MAX_CONTACT_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          onChangeText={setName}
        />
        <TextField
          label={contactText.replyAddress}
          value={address}
          maxLength={MAX_CONTACT_LENGTH}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          errorMessage={wasSubmitted && !isAddressValid ? contactText.invalidAddress : null}
          onChangeText={setAddress}
        />
      </Card>
      <Footnote text={contactText.optionsNote} />
    </FormScreen>
  );
}
