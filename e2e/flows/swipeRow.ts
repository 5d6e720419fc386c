import type { AppDriver } from '../harness/AppDriver';

/** Drags the row to the left, which reveals its delete button. */
export async function swipeRow(app: AppDriver, rowName: string) {
  const { mouse } = app.page;
  await app.getButton(rowName).waitFor();
  await app.waitForStableLayout();
  const { x, y, width, height } = (await app.getButton(rowName).boundingBox())!;
  await mouse.move(x + width * 0.9, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 8 });
  await mouse.up();
}
