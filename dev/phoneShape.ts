/** The insets of a 390 by 844 pt iPhone, whose shape the preview's frame and screenshots take. */
export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Returns the window's `env(safe-area-inset-*)`, which the router's web build does not read. */
export function readBrowserInsets(): typeof PHONE_INSETS {
  // A phone's browser reports zero without `viewport-fit=cover`.
  document
    .querySelector('meta[name="viewport"]')
    ?.setAttribute('content', 'width=device-width, initial-scale=1, viewport-fit=cover');
  const readInset = (side: string): number => {
    document.body.style.setProperty(`--inset-${side}`, `env(safe-area-inset-${side}, 0px)`);
    return parseFloat(getComputedStyle(document.body).getPropertyValue(`--inset-${side}`));
  };
  return {
    top: readInset('top'),
    right: readInset('right'),
    bottom: readInset('bottom'),
    left: readInset('left'),
  };
}

/** Draws the notch and the home indicator over the page. Self-contained, to run as an init script. */
export function drawPhoneCutouts(): void {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(`
    html::before, html::after {
      content: '';
      position: fixed;
      z-index: 100000;
      left: 50%;
      translate: -50%;
      pointer-events: none;
    }
    html::before { top: 0; width: 160px; height: 33px; border-radius: 0 0 20px 20px; background: black; }
    html::after { bottom: 8px; width: 134px; height: 5px; border-radius: 3px; background: #7d8a88; }
  `);
  document.adoptedStyleSheets.push(stylesheet);
}
