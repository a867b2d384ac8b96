import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { FullScreen } from './FullScreen';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { commonText } from '@i18n/common';

interface StackScreenProps {
  title: string;
  footer?: ReactNode;
  isCentered?: boolean;
  children: ReactNode;
}

/** A screen above the tabs, with a back button. */
export function StackScreen({ title, footer, isCentered, children }: StackScreenProps) {
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ArrowLeft}
      label={commonText.back}
      onPress={() => {
        navigation.goBack();
      }}
    />
  );
  return (
    <FullScreen
      header={<ScreenHeader title={title} leading={backButton} isCompact />}
      footer={footer}
      isCentered={isCentered}
    >
      {children}
    </FullScreen>
  );
}
