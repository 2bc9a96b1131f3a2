import '@testing/phone';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ListScreen } from './Screen';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

const rowsOf = (count) => Array.from({ length: count }, (_, index) => ({ name: `row ${index}` }));
const shownRows = () => screen.queryAllByText(/^row/).length;

const listOf = (count) => (
  <SafeAreaProvider initialMetrics={METRICS}>
    <ListScreen
      isTab
      title="List"
      data={rowsOf(count)}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => <Text>{item.name}</Text>}
    />
  </SafeAreaProvider>
);

beforeAll(() => jest.useFakeTimers());

test('a layout event from a row that has left the list does no harm', async () => {
  await render(listOf(3));
  const { onLayout } = screen.getByText('row 2').parent.props;
  await screen.rerender(listOf(1));
  await act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 50 } } }));
  expect(shownRows()).toBe(1);
});
