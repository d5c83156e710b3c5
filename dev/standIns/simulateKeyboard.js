import { DeviceEventEmitter } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { CARET_CLEARANCE, SPACING } from '../../src/theme/tokens.js';

const KEYBOARD_HEIGHT = 290;
const KEYBOARD_STYLE = {
  position: 'fixed',
  bottom: 0,
  width: '100%',
  height: `${KEYBOARD_HEIGHT}px`,
  border: 0,
  background: '#B8BCC4',
};
const INPUT_SELECTOR = 'input, textarea';
// A focused input that unmounts sends no event, so the focus is polled.
const POLL_INTERVAL_MS = 50;

function createKeyboardElement() {
  const element = Object.assign(document.createElement('button'), { textContent: 'Keyboard (press to close)' });
  Object.assign(element.style, KEYBOARD_STYLE);
  element.addEventListener('click', () => document.activeElement.blur());
  return element;
}

function findFocusedInput() {
  return document.activeElement.matches(INPUT_SELECTOR) ? document.activeElement : null;
}

/** Scrolls as Screen's KeyboardAwareScrollView does on a phone. A sheet scrolls by itself. */
function revealInput(input) {
  if (input.closest('[aria-modal]')) return;
  input.style.scrollMarginBottom = `${CARET_CLEARANCE - SPACING.md}px`;
  input.scrollIntoView({ block: 'nearest' });
}

/**
 * Takes a keyboard's height from the page while an input has the focus, and reports it through
 * react-native-keyboard-controller, whose web build never does.
 */
export function simulateKeyboard() {
  const keyboardElement = createKeyboardElement();
  let focusedInput = null;

  function showKeyboard() {
    document.body.style.height = `calc(100% - ${KEYBOARD_HEIGHT}px)`;
    document.body.after(keyboardElement);
    DeviceEventEmitter.emit('keyboardWillShow');
    revealInput(focusedInput);
  }

  function hideKeyboard() {
    document.body.style.height = '100%';
    keyboardElement.remove();
    DeviceEventEmitter.emit('keyboardDidHide');
  }

  function followFocus() {
    if (findFocusedInput() === focusedInput) return;
    focusedInput = findFocusedInput();
    if (focusedInput) showKeyboard();
    else hideKeyboard();
  }

  /** On a phone, pressing a button leaves the focus in the input. */
  function keepFocus(event) {
    if (findFocusedInput() && !event.target.matches(INPUT_SELECTOR)) event.preventDefault();
  }

  KeyboardController.isVisible = () => focusedInput !== null;
  KeyboardEvents.addListener = (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener);
  // Layout containment makes a modal, whose position is fixed, shrink with the body.
  document.body.style.contain = 'layout';
  window.addEventListener('mousedown', keepFocus, { capture: true });
  setInterval(followFocus, POLL_INTERVAL_MS);
}
