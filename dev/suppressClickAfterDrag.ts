const DRAG_DISTANCE = 12;

/** A phone cancels a press once a swipe begins. A browser still sends a click after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener(
    'pointerdown',
    ({ clientX }) => {
      startX = clientX;
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    (event) => {
      // `detail` is zero for a click from the keyboard.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
