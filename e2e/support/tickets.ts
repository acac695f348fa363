import type { Page } from "@playwright/test";

export async function drawSignature(page: Page): Promise<void> {
  const pad = (await page.getByTestId("signature-pad").boundingBox())!;
  const left = pad.x + 40;
  const baseline = pad.y + pad.height * 0.62;
  await page.mouse.move(left, baseline);
  await page.mouse.down();
  for (let step = 1; step <= 40; step++) {
    const height = (step <= 10 ? 45 : 18) * (1 - Math.cos((step * Math.PI) / 5));
    await page.mouse.move(left + step * 5 + 16 * Math.sin((step * Math.PI) / 5), baseline - height);
  }
  await page.mouse.up();
}
