import BellOff from 'lucide-react-native/icons/bell-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Glyph } from '@components/ui/Glyph';
import { IconButton } from '@components/ui/IconButton';
import { useAppStore } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useTheme } from '@hooks/useTheme';
import { useToastAction } from '@hooks/useToastAction';
import { errorText } from '@i18n/errors';
import { bannerText } from '@i18n/today';
import type { DeliveryProblem } from '@store/appState';
import { tones } from '@theme/colors';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';

interface DeliveryBannerProps {
  problem: DeliveryProblem;
}

export function DeliveryBanner({ problem }: DeliveryBannerProps) {
  const { colors, isTextLarge } = useTheme();
  const { actions, services, store } = useAppStore();
  const navigation = useRootNavigation();
  const runAction = useToastAction();
  const isDismissible = problem === 'mayBeLate';
  const { foreground, container } = tones[isDismissible ? 'info' : 'warning'];

  function resolveProblem() {
    const { data, delivery } = store.getState();
    if (problem !== 'blocked') {
      navigation.navigate('ReminderCheck');
    } else if (delivery?.permissionStatus === 'denied') {
      runAction(services.systemSettings.openNotificationSettings, errorText.systemSettingsFailed);
    } else {
      runAction(
        () => services.systemSettings.openChannelSettings(data.settings.soundId),
        errorText.systemSettingsFailed,
      );
    }
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Glyph icon={isDismissible ? Hourglass : BellOff} color={foreground} size={20} />
      <AppText
        variant="bodyStrong"
        style={[styles.title, isTextLarge ? styles.fullWidthTitle : layout.fill]}
      >
        {bannerText[problem].title}
      </AppText>
      <Button label={bannerText[problem].action} variant="text" onPress={resolveProblem} />
      {isDismissible && (
        <IconButton
          icon={X}
          label={bannerText.dismiss}
          isTransparent
          onPress={() => {
            runAction(() => actions.updateSettings({ isDelayWarningDismissed: true }));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  title: { paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  fullWidthTitle: { width: '88%' },
});
