import { PALETTES } from '@/theme/palette';

const colors = PALETTES.light;

export interface DialogAction {
  label: string;
  onClick?: () => void;
  /** Makes the action close the dialog, which then resolves to this value. */
  result?: string;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

/** Resolves to the `result` of the closing action, or to `''` after Escape. */
export function showDialog(
  title: string,
  content: (Node | string)[],
  actions: DialogAction[],
): Promise<string> {
  const dialog = createElement(
    'dialog',
    `display: grid; gap: 12px; width: min(92vw, 480px); margin: auto; padding: 20px;
     border-radius: 20px; background: ${colors.surface}; color: ${colors.text};
     font: 15px system-ui; white-space: pre-wrap; overflow-wrap: anywhere`,
    createElement('strong', 'font-size: 17px', title),
    ...content,
  );
  dialog.ariaLabel = title;

  for (const { label, onClick, result } of actions) {
    const button = createElement(
      'button',
      `min-height: 44px; border-radius: 12px; background: ${colors.surfaceVariant}`,
      label,
    );
    button.onclick = () => (result === undefined ? onClick?.() : dialog.close(result));
    dialog.append(button);
  }

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

/** Resolves to `null` when the user cancels. */
export function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}
