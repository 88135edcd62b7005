import type { RequestConfirmation } from '@/platform/dialogs';

import type { ChoiceDialog } from '../testSignIn';

/** Stands in for the system alert. Resolves to null if it is cancelled. */
export function chooseInBrowserDialog<Value>({
  title,
  message,
  cancelLabel,
  choices,
}: ChoiceDialog<Value>): Promise<Value | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;

  function appendElement(tagName: string, text: string): HTMLElement {
    const element = dialog.appendChild(document.createElement(tagName));
    element.textContent = text;
    return element;
  }

  return new Promise<Value | null>((resolve) => {
    appendElement('strong', title);
    if (message !== undefined) appendElement('p', message);
    for (const { label, value, isDestructive = false } of choices) {
      const button = appendElement('button', label);
      button.classList.toggle('destructive', isDestructive);
      button.onclick = () => resolve(value);
    }
    appendElement('button', cancelLabel).onclick = () => resolve(null);
    dialog.onclose = () => resolve(null);
    dialog.showModal();
  }).finally(() => dialog.remove());
}

export const requestBrowserConfirmation: RequestConfirmation = async ({
  confirmLabel,
  isDestructive,
  ...dialog
}) => {
  const choices = [{ label: confirmLabel, value: true, isDestructive }];
  return (await chooseInBrowserDialog({ ...dialog, choices })) ?? false;
};
