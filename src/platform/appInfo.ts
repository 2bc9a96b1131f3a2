import Constants from 'expo-constants';
import { Platform } from 'react-native';

const recipient: unknown = Constants.expoConfig?.extra?.feedbackRecipient;

export const appInfo: { version: string; platform: string; feedbackRecipient: string | null } = {
  version: Constants.expoConfig?.version ?? 'unknown',
  platform: Platform.select({
    android: `Android API ${Platform.Version}`,
    ios: `iOS ${Platform.Version}`,
    default: Platform.OS,
  }),
  feedbackRecipient: typeof recipient === 'string' ? recipient : null,
};
