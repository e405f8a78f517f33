const MAX_CLICK_DISTANCE_PX = 10;

/** A phone cancels a press when the finger swipes. A browser still fires `click`, which would open a swiped row. */
export function cancelClickAfterDrag() {
  let pointerDown = null;

  function handleClick(event) {
    // A click from the keyboard or a script has no pointer.
    if (event.detail === 0 || !pointerDown) return;
    const distancePx = Math.hypot(event.clientX - pointerDown.clientX, event.clientY - pointerDown.clientY);
    if (distancePx > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (pointerDown = event), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
