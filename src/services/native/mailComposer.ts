import { Linking } from 'react-native';
import type { Logger, MailComposer } from '../types';

export function createMailComposer(logger: Logger): MailComposer {
  return {
    async openComposer(mailtoUrl) {
      try {
        if (!(await Linking.canOpenURL(mailtoUrl))) {
          return false;
        }
        await Linking.openURL(mailtoUrl);
        return true;
      } catch (error) {
        logger.logError('openComposer', error);
        return false;
      }
    },
  };
}
