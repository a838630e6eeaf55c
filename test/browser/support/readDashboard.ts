// Reads what the dashboard draws, as a user would see it.

/** Each figure is a clipped column of every option, so textContent has them all. */
function readVisibleText(locator) {
  return locator.evaluate(root => {
    const { top, bottom } = root.getBoundingClientRect();
    return [...root.querySelectorAll('[dir]')]
      .filter(text => {
        const { y, height } = text.getBoundingClientRect();
        return y + height / 2 > top && y + height / 2 < bottom;
      })
      .map(text => text.textContent)
      .join('');
  });
}

export function readSpeed(page) {
  return readVisibleText(page.getByTestId('dashboard-speed'));
}

export function readHeading(page) {
  return readVisibleText(page.getByTestId('dashboard-heading'));
}

export function readForce(page) {
  return readVisibleText(page.getByTestId('dashboard-force'));
}

/** A part's offset in points, its clockwise rotation and its opacity. */
export function readPart(page, testId) {
  return page.getByTestId(testId).evaluate(element => {
    const { transform, opacity } = getComputedStyle(element);
    const { a, b, e, f } = new DOMMatrix(transform);
    return {
      x: e,
      y: f,
      rotationDeg: (Math.atan2(b, a) * 180) / Math.PI,
      opacity: Number(opacity),
    };
  });
}
