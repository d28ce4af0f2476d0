import { expect, type Locator } from '@playwright/test';

const GRAB_POSITION = { x: 20, y: 20 };
const MOVE_STEP_COUNT = 12;
const SWIPE_DISTANCE = 170;
/** Clears the header that floats over Recipe Detail. */
const SCROLL_MARGIN = '130px';

/** Waits until `row` is at rest and uncovered, and returns a point that no nested control covers. */
async function findGrabPoint(row: Locator) {
  await row.click({ trial: true, position: GRAB_POSITION });
  const box = await row.boundingBox();
  if (!box) throw new Error(`${row} is not visible`);
  return { x: box.x + box.width * 0.9, y: box.y + GRAB_POSITION.y };
}

/** Uses the mouse, because the browser takes a finger's vertical movement for scrolling. */
export async function dragRow(row: Locator, targetRow: Locator) {
  const { mouse } = row.page();
  const start = await findGrabPoint(row);
  const end = await findGrabPoint(targetRow);
  const card = row.locator('..');
  const readBorderColor = () => card.evaluate((element) => getComputedStyle(element).borderColor);
  const idleBorderColor = await readBorderColor();

  await mouse.move(start.x, start.y);
  await mouse.down();
  // The long press has started the drag once the card is highlighted.
  await expect.poll(readBorderColor).not.toBe(idleBorderColor);
  await mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
  await mouse.up();
}

/** Uses a finger, because releasing a mouse button after the swipe also clicks the row. */
export async function swipeLeft(row: Locator) {
  const session = await row.page().context().newCDPSession(row.page());
  const { x, y } = await findGrabPoint(row);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x - (SWIPE_DISTANCE * step) / MOVE_STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Swipe actions have no role, because screen readers reach them through the row's menu. */
export async function pressSwipeAction(row: Locator, label: string) {
  const action = row.page().getByText(label, { exact: true });
  await swipeLeft(row);
  await row.locator('xpath=ancestor::*').filter({ has: action }).last().locator(action).click();
}

export async function scrollToTop(locator: Locator) {
  await locator.evaluate((element, scrollMargin) => {
    element.style.scrollMarginTop = scrollMargin;
    element.scrollIntoView({ block: 'start' });
  }, SCROLL_MARGIN);
}
