/** Runs in the page: text that is cut off with no ellipsis, and controls too small for a thumb. */
export function findLayoutFaults() {
  const faults = [];
  const shown = [...document.querySelectorAll('body *')].filter(node =>
    node.checkVisibility({ visibilityProperty: true })
  );

  for (const node of shown.filter(node => node.matches('[dir]') && node.textContent)) {
    const { left, right } = node.getBoundingClientRect();
    const { textOverflow } = getComputedStyle(node);
    const spills = textOverflow !== 'ellipsis' && node.scrollWidth > node.clientWidth + 1;
    if (spills || left < -1 || right > innerWidth + 1) faults.push(`clipped: ${node.textContent}`);
  }
  for (const node of shown.filter(node =>
    node.matches('button, input, [role=radio], [role=tab], [role=checkbox]')
  )) {
    const { width, height } = node.getBoundingClientRect();
    if (Math.min(width, height) < 43.5)
      faults.push(`small target: ${node.ariaLabel ?? node.textContent}`);
  }
  return faults;
}

/** Runs in the page: scales text as a phone's setting does, which leaves the share card alone. */
export async function scaleText(factor) {
  const nodes = [...document.querySelectorAll('[dir], [dir] span, input')].filter(
    node => !node.closest('[data-testid=share-card]')
  );
  const sizes = nodes.map(node =>
    ['fontSize', 'lineHeight'].map(name => parseFloat(getComputedStyle(node)[name]) * factor)
  );
  nodes.forEach((node, index) =>
    Object.assign(node.style, {
      fontSize: `${sizes[index][0]}px`,
      lineHeight: `${sizes[index][1]}px`,
    })
  );
  await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
