import { expect, it } from 'vitest';

import { getButton, openPairedApp } from './support/openPairedApp';

async function openConversation(items) {
  const { page, bridge } = await openPairedApp();
  bridge.emitSession();
  items.forEach(item => bridge.emitItem(item));
  bridge.emitSession({ project: 'caught-up' });
  await page.getByRole('button', { name: /^caught-up/ }).click();
  const list = page.getByTestId('conversation');
  await list.waitFor();
  return { page, bridge, list };
}

/** Whether a row is inside the list's viewport, not merely mounted. */
async function isInView(list, text) {
  const viewport = await list.boundingBox();
  const tops = await list
    .getByText(text, { exact: true })
    .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().top));
  return tops.some(
    top => top >= viewport.y && top < viewport.y + viewport.height
  );
}

it('acceptance check 9: a prompt bubble, a rendered reply and 3 folded steps', async () => {
  const { page, list } = await openConversation([
    { kind: 'prompt', text: 'Fix the total' },
    { text: '# Plan\n\n- Round **once**\n\n```js\nround(sum)\n```' },
    { kind: 'tool', toolName: 'Read', text: 'cart.ts' },
    { kind: 'tool', toolName: 'Edit', text: 'cart.ts' },
    { kind: 'tool', toolName: 'Bash', text: 'npm test' },
  ]);
  const group = page.getByTestId('tool-group');
  await expect
    .poll(() => group.allInnerTexts())
    .toEqual(['3 steps\nRead, Edit, Bash']);
  expect(await group.getAttribute('aria-expanded')).toBe('false');
  expect(await page.getByTestId('tool-step').count()).toBe(0);

  const prompt = page.getByTestId('prompt');
  expect(await prompt.innerText()).toBe('Fix the total');
  expect((await prompt.boundingBox()).x).toBeGreaterThan(
    page.viewportSize().width / 2
  );

  const getFont = text =>
    list.getByText(text).evaluate(element => getComputedStyle(element).font);
  expect(await page.getByTestId('reply').innerText()).toMatch(
    /^Plan\s+•\s+Round once\s+round\(sum\)$/
  );
  expect(await getFont('Plan')).toContain('22px');
  expect(await getFont('once')).toContain('Inter-Bold');
  expect(await getFont('round(sum)')).toContain('monospace');

  await group.click();
  await expect
    .poll(() => page.getByTestId('tool-step').allInnerTexts())
    .toEqual([
      'Read\nDone\ncart.ts',
      'Edit\nDone\ncart.ts',
      'Bash\nDone\nnpm test',
    ]);
});

it('keeps a reply as text: no HTML, no image and no opened link', async () => {
  const { page, list } = await openConversation([
    {
      text: '<img src=x> ![logo](/logo.png) [the docs](http://127.0.0.1/docs)',
    },
  ]);
  await page.evaluate(() => {
    window.open = url => console.error(`Opened ${url}`);
  });
  await list.getByText('the docs').click();
  expect(await list.innerText()).toContain('<img src=x>');
  expect(await list.innerText()).toContain('the docs (http://127.0.0.1/docs)');
  expect(await list.locator('img, a').count()).toBe(0);
});

it('follows new items unless the user has scrolled up', async () => {
  const { page, bridge, list } = await openConversation(Array(80).fill({}));
  await expect.poll(() => isInView(list, 'Item 80')).toBe(true);
  for (let index = 0; index < 600; index += 1) bridge.emitItem();
  await expect.poll(() => isInView(list, 'Item 680')).toBe(true);

  await list.hover();
  await page.mouse.wheel(0, -1000);
  await expect.poll(() => isInView(list, 'Item 640')).toBe(true);
  const getScrollHeight = () => list.evaluate(element => element.scrollHeight);
  const scrollHeight = await getScrollHeight();
  bridge.emitItem({ text: 'Newest' });
  await expect.poll(getScrollHeight).toBeGreaterThan(scrollHeight);
  expect(await isInView(list, 'Item 640')).toBe(true);

  await getButton(page, 'Jump to latest').click();
  await expect.poll(() => isInView(list, 'Newest')).toBe(true);
});

it('pages back to the first item, with few rows mounted', async () => {
  const { page, list } = await openConversation(Array(300).fill({}));
  await expect.poll(() => isInView(list, 'Item 300')).toBe(true);
  await list.hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -1500);
      return isInView(list, 'Item 1');
    })
    .toBe(true);
  expect(await page.getByTestId('reply').count()).toBeLessThan(100);
});

it('shows Markdown nested 10,000 deep as plain text', async () => {
  const { bridge, list } = await openConversation([{}]);
  for (const [opening, closing] of ['> ', '**', '[]']) {
    const ending = `end of ${opening}`;
    const text = `${opening.repeat(10_000)}a${closing.repeat(10_000)} ${ending}`;
    bridge.emitItem({ text });
    await expect.poll(() => list.innerText()).toContain(ending);
  }
});
