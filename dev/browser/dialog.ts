function createElement<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, css: string, text = '') {
  const element = document.createElement(tag);
  element.style.cssText = css;
  element.textContent = text;
  return element;
}

/** The browser's counterpart of a system alert. Resolves to the pressed label, or '' on Escape. */
export function showDialog(
  title: string,
  message: string,
  buttonLabels: string[],
): Promise<string> {
  const dialog = createElement(
    'dialog',
    'color-scheme: light dark; width: 260px; border: 0; border-radius: 14px; font: 15px sans-serif; text-align: center',
  );
  const buttons = buttonLabels.map((label) => {
    const button = createElement(
      'button',
      'min-height: 44px; min-width: 100px; margin: 4px',
      label,
    );
    button.addEventListener('click', () => dialog.close(label));
    return button;
  });
  dialog.ariaLabel = title;
  dialog.append(createElement('strong', '', title), createElement('p', '', message), ...buttons);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
