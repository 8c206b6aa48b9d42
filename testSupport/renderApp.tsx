import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../App';
import { startRuntime, type RuntimeOptions } from './runtime';

interface AppOptions extends RuntimeOptions {
  windowSize?: { width: number; height: number };
}

/** Renders the whole app. By default the disclaimer is accepted and a source is active. */
export async function renderApp({
  windowSize = { width: 390, height: 844 },
  settings,
  ...options
}: AppOptions = {}) {
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  const app = await startRuntime({
    ...options,
    settings: { disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z', ...settings },
  });
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App runtime={app.runtime} />
    </Profiler>,
  );
  await completeLayout();
  return { ...app, onCommit };
}

/** Jest has no layout engine. This size gives the plot a side of 398 pt and a radius of 180 pt. */
async function completeLayout(): Promise<void> {
  await act(async () => {});
  const plotArea = screen.queryByTestId('plot-area', { includeHiddenElements: true });
  if (plotArea)
    fireEvent(plotArea, 'layout', { nativeEvent: { layout: { width: 404, height: 600 } } });
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await completeLayout();
}

export async function openTab(name: string): Promise<void> {
  await pressControl(new RegExp(`^${name}`), 'tab');
}

export function fillFields(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
