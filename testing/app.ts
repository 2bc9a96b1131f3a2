// Runs the whole app on the stand-in phone, and works it as a user does. Import this first.
import { announceAppState, phone, resetPhone } from './phone';
import { readdirSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { format } from 'node:util';
import { renderRouter } from 'expo-router/testing-library';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, type AppStateStatus } from 'react-native';
import type { StoreApi } from 'zustand';
import { t } from '@/i18n';
import { IDLE_RELEASE_MS } from '@/modbus/pool';
import { leaveSite } from '@/services/site/runtime';
import { useEnvironment } from '@/stores/environment.store';
import { answerDialog } from '@/stores/overlays.store';
import { announceNetwork, type NativeNetwork } from './nativeNetInfo';

export { screen } from '@testing-library/react-native';
export * from './phone';

type Name = string | RegExp;

/** Every store that outlives a site. */
const STORES = readdirSync('src/stores')
  .filter((file) => file.endsWith('.store.ts'))
  .flatMap((file) => Object.values<StoreApi<unknown>>(jest.requireActual(`@/stores/${file}`)))
  .filter((exported) => exported.getInitialState);

let app: Awaited<ReturnType<typeof renderRouter>> | undefined;
let warnings: string[] = [];

/** Moves the fake clock on, and lets the screen follow after each timer. */
export async function pass(ms = 0): Promise<void> {
  let isOver = false;
  await act(() => setImmediate());
  setTimeout(() => (isOver = true), ms);
  while (!isOver) {
    await act(() => {
      jest.advanceTimersToNextTimer();
      return setImmediate();
    });
  }
}

export async function launch(): Promise<void> {
  app = await renderRouter('src/app');
  await pass(100);
}

/** Ends the app. Only what it stored is left. */
export async function quit(): Promise<void> {
  await setAppState('background');
  await app?.unmount();
  app = undefined;
  answerDialog(null);
  leaveSite();
  await pass(2 * IDLE_RELEASE_MS);
  // A later epoch stands for a new run, in which no serial number has been confirmed.
  const { epoch } = useEnvironment.getState();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  useEnvironment.setState({ epoch: epoch + 1 });
}

export async function relaunch(): Promise<void> {
  await quit();
  await launch();
}

beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  warnings = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
  await resetPhone();
});
// Every test also shows that the app leaves no socket open and prints no warning.
afterEach(async () => {
  await quit();
  jest.restoreAllMocks();
  expect({ warnings, sockets: phone.network.sockets.open }).toEqual({ warnings: [], sockets: 0 });
});

export const pathname = () => app.getPathname();

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(() => announceAppState(status));
  await pass();
}

export async function setNetwork(network: NativeNetwork): Promise<void> {
  await act(() => announceNetwork(network));
  await pass();
}

/** A name that holds each of `parts`, in order. */
export const holding = (...parts: (string | number)[]) =>
  new RegExp(parts.map((part) => String(part).replace(/[^\w\s]/g, '\\$&')).join('[^]*'));

const topOf = (node) => StyleSheet.flatten(node.props?.style)?.top;

/** The children in the order that they are seen: a list reuses its rows and places each by its top. */
function childrenOf({ children }) {
  const visible = children.filter((child) => !child.props?.['aria-hidden']);
  const arePlaced = visible.length > 1 && visible.every((child) => topOf(child) !== undefined);
  return arePlaced ? visible.sort((a, b) => topOf(a) - topOf(b)) : visible;
}

const elementsIn = (node) =>
  typeof node === 'string' ? [] : [node, ...childrenOf(node).flatMap(elementsIn)];

/** What can be reached by this role and label. An open dialog covers everything else. */
export function controls(name: Name, role = 'button') {
  const all = elementsIn(screen.container);
  const dialog = all.find(({ props }) => props.role === 'alertdialog');
  const isNamed = (label = '') => (typeof name === 'string' ? label === name : name.test(label));
  return (dialog ? elementsIn(dialog) : all).filter(
    ({ props }) => props.role === role && isNamed(props.accessibilityLabel)
  );
}

export function control(name: Name, role = 'button') {
  const found = controls(name, role);
  if (found.length !== 1) throw new Error(`${found.length} of ${role} "${name}" in:\n${shown()}`);
  return found[0];
}

export async function tap(name: Name, role = 'button'): Promise<void> {
  await fireEvent.press(control(name, role));
  await pass(20);
}

/** Both taps land, and act, before the screen has been drawn again. */
export async function doubleTap(name: Name): Promise<void> {
  const { onClick } = control(name).props;
  const click = { nativeEvent: {}, currentTarget: 1, target: 1 };
  await act(() => [onClick(click), onClick(click)]);
  await pass(20);
}

/** Reads the open dialog for a moment, then taps one of its buttons. */
export async function answer(label: string): Promise<void> {
  await pass(1000);
  await tap(label);
}

export const choose = (name: Name) => tap(name, 'radio');
export const toggle = (name: Name) => tap(name, 'switch');
export const openTab = (tab: keyof typeof t.tabs) => tap(t.tabs[tab], 'tab');
export const goBack = () => tap(t.common.back);

const scroller = () => elementsIn(screen.container).find(({ type }) => type === 'RCTScrollView');

export async function scrollTo(y: number): Promise<void> {
  await fireEvent.scroll(scroller(), { nativeEvent: { contentOffset: { x: 0, y } } });
  await pass(500);
}

export async function pullToRefresh(): Promise<void> {
  await fireEvent(scroller(), 'refresh');
  await pass(100);
}

export const field = (label: Name) =>
  screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');

export async function enter(label: Name, text: string | number): Promise<void> {
  await fireEvent.changeText(field(label), String(text));
}

function linesOf(node): string[] {
  if (typeof node === 'string') return [node];
  const lines = childrenOf(node).flatMap(linesOf);
  return node.type === 'Text' ? [lines.join('')] : lines;
}

/** All the text on screen, one line for each piece. */
export const shown = () => `\n${linesOf(screen.container).join('\n')}\n`;

/** Moves the clock on until `text` shows, and fails if that takes longer than `withinMs`. */
export async function waitToSee(text: string, withinMs = 30000): Promise<void> {
  for (let waited = 0; waited < withinMs && !shown().includes(text); waited += 100) await pass(100);
  expect(shown()).toContain(text);
}
