/** Lets a progress indicator appear before work that blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
