import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { IconButton } from '../Button';

/** For one device, or without one, for the site. */
export function ShareButton({ deviceId }: { deviceId?: string }): ReactNode {
  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share' : 'ios-share'}
      label={deviceId ? t.share.device : t.share.site}
      onPress={() => router.navigate(deviceId ? `/device/${deviceId}/share` : '/share')}
    />
  );
}
