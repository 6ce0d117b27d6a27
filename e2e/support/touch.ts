const MOVE_STEP_COUNT = 20;
/** Chromium starts a fling when a moving touch ends, and sends no click for the next tap. */
const LIFT_DELAY_MS = 100;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Starts touches on the page and moves them. `getPoints` maps the progress, 0 to 1, to one point
 * per finger. `waitUntilHeld` is awaited before they move. Returns a function that ends them.
 */
export async function moveFingers(page, getPoints, waitUntilHeld) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getPoints(step / MOVE_STEP_COUNT).map((point, id) => ({ ...point, id })),
    });
    if (step === 0) await waitUntilHeld?.();
  }
  return async () => {
    await page.waitForTimeout(LIFT_DELAY_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

/** Drags one finger from `start` by `deltaX` and `deltaY`. */
export async function dragFinger(page, start, deltaX, deltaY = 0) {
  const liftFinger = await moveFingers(page, (progress) => [
    { x: start.x + progress * deltaX, y: start.y + progress * deltaY },
  ]);
  await liftFinger();
}
