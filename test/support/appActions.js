import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { createTestAdapters } from './createTestAdapters.js';

// Animations and timeouts then advance only inside act().
jest.useFakeTimers();

// React records a stack for each element, which at Jest's depth of 100 takes a third of the rendering time.
Error.stackTraceLimit = 6;

/** Advances the clock, and settles the promises and renders that follow. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app at Home, and returns its adapters. */
export async function renderApp(adapters = createTestAdapters()) {
  render(<App adapters={adapters} />);
  await advanceTime();
  return adapters;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function pressRadio(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}
