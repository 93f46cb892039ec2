// Each action finds its control by accessibility label and completes the updates that follow.

import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates } from './clock';

type Label = string | RegExp;
export type Scope = ReturnType<typeof within>;

export async function press(label: Label, scope: Scope = screen): Promise<void> {
  fireEvent.press(scope.getByLabelText(label));
  await flushUpdates();
}

export async function enterText(label: Label, text: string, scope: Scope = screen): Promise<void> {
  fireEvent.changeText(scope.getByLabelText(label), text);
  await flushUpdates();
}

export async function submitText(label: Label, text: string): Promise<void> {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

export async function setHorizon(days: number): Promise<void> {
  const control = within(screen.getByLabelText('Horizon'));
  const slider = control.getByTestId('horizon-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', days);
  await flushUpdates();
}

/** Performs an action as a screen reader does. */
export async function runAccessibilityAction(label: Label, actionName: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

/** Opens Analysis from Home. */
export async function searchSymbol(text: string): Promise<void> {
  await submitText('Search a symbol', text);
}

/** Submits a prompt from Home. */
export async function askQuestion(text: string): Promise<void> {
  await press('Ask a question');
  await submitText('Your question', text);
}
