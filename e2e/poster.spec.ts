import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { button, expect, joinUrl, openBranch, test } from './fixtures.ts';

const decode = ({ data, width, height }) => jsQR(new Uint8ClampedArray(data), width, height)?.data;

/** Whether anything is drawn within a quarter of an inch of the edge, which printers cannot reach. */
function inksTheMargin({ data, width, height }, margin) {
  const isInside = (at, length) => at >= margin && at < length - margin;
  return data.some(
    (level, at) =>
      level < 250 && !(isInside((at >> 2) % width, width) && isInside(Math.floor((at >> 2) / width), height)),
  );
}

const names = [
  { name_en: 'Tom & <b>Jerry’s</b>', name_ar: 'مقهى الركن' },
  {
    name_en: 'The Northern District Citizen and Resident Services Centre WWW MMM Main Hall',
    name_ar: 'مركز خدمات المواطنين والمقيمين بحي الملك عبد الله الشمالي',
  },
];

for (const [index, format] of ['A4', 'Letter'].entries()) {
  test(`the poster prints on one ${format} sheet, in both languages, and its code reads`, async ({
    server,
    newPage,
  }) => {
    const venue = await server.venue(names[index]);
    const owner = await openBranch(await newPage({ colorScheme: 'dark' }), server, venue, 'settings');
    await owner.evaluate(() => (window.print = () => (window.wasPrinted = true)));
    await button(owner, 'Print the poster').click();
    expect(await owner.evaluate(() => window.wasPrinted)).toBe(true);
    await expect(owner.locator('#printed')).toContainText('امسح الرمز واحجز دورك');

    const pdf = await (await PDFiumLibrary.init()).loadDocument(await owner.pdf({ format, printBackground: true }));
    expect(pdf.getPageCount()).toBe(1);
    const text = pdf.getPage(0).getText();
    expect(text).toContain(names[index].name_en.slice(0, 20));
    expect(text).toContain('Scan to take your place');
    expect(text).not.toContain('Print the poster');

    const sheet = await pdf.getPage(0).render({ scale: 1, render: 'bitmap' });
    expect(decode(sheet)).toBe(joinUrl(server, venue));
    expect(inksTheMargin(sheet, 18)).toBe(false);
  });
}

test('the poster is saved as a picture whose code reads', async ({ server, newPage }) => {
  const venue = await server.venue({ name_en: 'A/B: Café' });
  const owner = await openBranch(await newPage(), server, venue, 'settings');
  const [download] = await Promise.all([owner.waitForEvent('download'), button(owner, 'Save as a picture').click()]);
  expect(download.suggestedFilename()).toBe('A B Café.png');
  expect(decode(PNG.sync.read(await readFile(await download.path())))).toBe(joinUrl(server, venue));
});
