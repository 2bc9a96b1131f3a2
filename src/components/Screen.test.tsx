import '@testing/phone';
import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ListScreen } from './Screen';

const NEVER = new Promise(() => {});
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

const rowsOf = (count) => Array.from({ length: count }, (_, index) => ({ name: `row ${index}` }));
const shownRows = () => screen.queryAllByText(/^row/).length;

/** Suspending makes React drop a render after the list has had its turn, as an interruption does. */
function Interruption({ isOn }) {
  return isOn ? use(NEVER) : null;
}

async function listOf(count) {
  const setters = {};
  function Example({ onRender }) {
    const [{ rows, isDropped }, setState] = useState({ rows: rowsOf(count), isDropped: false });
    const [title, setTitle] = useState('Before');
    onRender({ setState, setTitle });
    return (
      <Suspense>
        <ListScreen
          isTab
          title={title}
          data={rows}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <Text accessibilityHint={title}>{item.name}</Text>}
        />
        <Interruption isOn={isDropped} />
      </Suspense>
    );
  }
  await render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Example onRender={(latest) => Object.assign(setters, latest)} />
    </SafeAreaProvider>
  );
  return setters;
}

beforeAll(() => jest.useFakeTimers());

test.each([
  ['more', 5],
  ['fewer', 1],
])('a dropped render with %s rows leaves the list as it was', async (_, count) => {
  const { setState, setTitle } = await listOf(3);
  await act(() => startTransition(() => setState({ rows: rowsOf(count), isDropped: true })));
  await act(() => setTitle('After'));
  expect(screen.getByText('After')).toBeOnTheScreen();
  expect(shownRows()).toBe(3);

  await act(() => startTransition(() => setState({ rows: rowsOf(count), isDropped: false })));
  expect(shownRows()).toBe(count);
});

test('a layout event from a row that has left the list does no harm', async () => {
  const { setState } = await listOf(3);
  const { onLayout } = screen.getByText('row 2').parent.props;
  await act(() => setState({ rows: rowsOf(1), isDropped: false }));
  await act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 50 } } }));
  expect(shownRows()).toBe(1);
});
