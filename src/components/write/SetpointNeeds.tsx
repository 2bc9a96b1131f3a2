import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import type { Setpoint } from '@/hooks/device/useSetpoint';
import { openFurtherWrite } from '@/hooks/routes';
import { t } from '@/i18n';
import { wordingOfValue } from '@/i18n/describe-readings';
import { describePoint } from '@/i18n/describe-points';
import { describeSetpoint } from '@/i18n/describe-writes';
import type { PointReading } from '@/points/decode';
import type { Device } from '@/types/device.types';
import type { WriteSubject } from '@/types/write.types';
import type { IconName } from '../Icon';
import { Menu, MenuRow } from '../Menu';
import { Notice } from '../Notice';

/** A setpoint's switch and timer as they stand, what follows from them, and the way to each. */
export function SetpointNeeds({
  device,
  subject,
  setpoint,
}: {
  device: Device;
  subject: WriteSubject;
  setpoint: Setpoint;
}): ReactNode {
  const navigation = useNavigation();
  const { needs, timer, isOld } = setpoint;
  const { text, isWarning } = describeSetpoint(setpoint, device.identity);
  if (text === '') return null;

  const row = (reading: PointReading, icon: IconName): ReactNode => {
    const { point, path } = reading.slot;
    const [title, value] = [describePoint(point), wordingOfValue(reading).plain];
    // The second half of a double tap lands on a screen that has lost the focus.
    const open = (): void =>
      void (navigation.isFocused() && openFurtherWrite({ ...subject, reading }));
    return (
      <MenuRow
        key={path}
        leading={icon}
        title={title}
        value={value}
        label={t.write.setpoint.row(title, value)}
        hint={path}
        onPress={open}
      />
    );
  };
  return (
    <>
      <Notice
        tone={isWarning || isOld ? 'warning' : 'primary'}
        text={isOld ? t.write.setpoint.old : text}
      />
      <Menu>
        {needs.map(({ reading, isMet }) => row(reading, isMet ? 'toggle-on' : 'toggle-off'))}
        {timer && row(timer, 'timer')}
      </Menu>
    </>
  );
}
