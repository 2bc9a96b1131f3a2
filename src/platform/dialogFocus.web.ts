/** Gives a dialog the focus and the Escape key. Returns the way to hand the key back. */
export function focusDialog(heading: HTMLElement, onDismiss: () => void): () => void {
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus();
  const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && onDismiss());
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
