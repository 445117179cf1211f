import type {Page} from '@playwright/test';

/**
 * Resolves when the fonts are loaded, no finite CSS animation runs and the DOM is unchanged for
 * two frames. `Animated` runs in JavaScript, where Playwright cannot disable it, and changes the
 * DOM in each frame. Each frame ends with an idle callback, which follows React's pending renders.
 */
export function waitForStablePage(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });

    while (stableFrameCount <= 2) {
      await new Promise(resolve => requestAnimationFrame(resolve));
      // Chromium has no idle period while a touch is held.
      await new Promise(resolve => requestIdleCallback(resolve, {timeout: 500}));
      const isAnimating = document
        .getAnimations()
        .some(
          ({playState, effect}) =>
            playState === 'running' && effect?.getComputedTiming().endTime !== Infinity,
        );
      const isLoadingFonts = document.fonts.status === 'loading';
      stableFrameCount = isAnimating || isLoadingFonts ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  });
}
