// These run in the page, so each must stand alone.

/** Names the controls on screen, and what is wrong with them or with the page's width. */
export function auditLayout(minSize) {
  const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'slider'];
  const selector = ROLES.map((role) => `[role=${role}]`)
    .concat('button', 'a[href]', 'input', 'textarea', 'select')
    .join();
  const width = document.documentElement.clientWidth;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]');
  const nameOf = (element) =>
    element.getAttribute('aria-label') || element.textContent.slice(0, 40) || element.tagName;
  const faults = [];

  const controls = Array.from(document.querySelectorAll(selector)).filter(isShown);
  controls.forEach((control) => {
    const box = control.getBoundingClientRect();
    if (!control.getAttribute('aria-label')?.trim()) faults.push(`${nameOf(control)}: no label`);
    if (Math.min(box.width, box.height) < minSize - 0.01)
      faults.push(`${nameOf(control)}: only ${box.width}×${box.height}`);
  });

  Array.from(document.body.querySelectorAll('*'))
    .filter(isShown)
    .forEach((element) => {
      const box = element.getBoundingClientRect();
      if (box.width === 0 || box.height === 0) return;
      if (box.left < -0.5 || box.right > width + 0.5)
        faults.push(`${nameOf(element)}: spans ${box.left} to ${box.right} of ${width}`);
      // A field scrolls its own text, and a title of several lines may end in an ellipsis.
      const mayOverflow =
        element.matches('input, textarea') || getComputedStyle(element).webkitLineClamp !== 'none';
      if (!mayOverflow && element.scrollWidth > element.clientWidth + 1)
        faults.push(`${nameOf(element)}: its content is wider than it is`);
    });
  if (document.documentElement.scrollWidth > width) faults.push('the page scrolls sideways');
  return { controls: controls.map(nameOf), faults };
}

/** Scrolls on by most of a screen, or to the top. True while there is more below. */
export function scrollScreen(toTop) {
  return Array.from(document.body.querySelectorAll('div'))
    .filter(
      (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]')
    )
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map((element) => {
      const before = element.scrollTop;
      element.scrollTop = toTop ? 0 : before + element.clientHeight * 0.8;
      return element.scrollTop > before;
    })
    .includes(true);
}

/** Where the text and controls on screen begin and end, and where the tab bar is, if it shows. */
export function measureContent() {
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[inert], [aria-hidden=true]');
  const dialog = document.querySelector('[role=alertdialog], [role=dialog]');
  const tabBar = Array.from(document.querySelectorAll('[role=tablist]')).find(isShown);
  const boxes = (
    dialog ? [dialog] : Array.from(document.querySelectorAll('[role], [dir=auto], input'))
  )
    .filter((element) => isShown(element) && !element.closest('[role=tablist]'))
    .filter((element) => !element.contains(tabBar ?? null) && !element.matches('[role=tabpanel]'))
    .map((element) => element.getBoundingClientRect());
  return {
    top: boxes.map(({ top }) => top).reduce((a, b) => Math.min(a, b)),
    bottom: boxes.map(({ bottom }) => bottom).reduce((a, b) => Math.max(a, b)),
    tabBar: tabBar?.getBoundingClientRect().toJSON(),
  };
}

export function twoFrames() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
