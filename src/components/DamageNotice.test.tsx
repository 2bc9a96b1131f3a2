import { render, screen } from '@testing-library/react-native';
import { t } from '@/i18n';
import { hidesDownloadFolder } from '@/platform/folders';
import { useDamage } from '@/stores/damage.store';
import { DamageNotice } from './DamageNotice';

jest.mock('@/platform/folders');
jest.mock('./Pulse', () => ({}));
jest.mock('expo-router', () => ({ useIsFocused: () => true, useFocusEffect() {} }));

test.each([true, false])(
  'where the Download folder is refused (%s), it says so',
  async (isRefused) => {
    hidesDownloadFolder.mockReturnValue(isRefused);
    useDamage.setState({ rows: [{ table: 'devices', name: 'Barn' }] });
    await render(<DamageNotice />);
    expect(screen.getByText(t.damage.save)).toBeOnTheScreen();
    expect(screen.queryByText(t.lists.folderAdvice) !== null).toBe(isRefused);
  }
);
