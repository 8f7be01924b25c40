import { button, expect, field, position, test } from './fixtures.ts';

// Browsers accept brotli only from secure origins, so a phone on plain http gets the larger gzip.
for (const [host, locale, name, join] of [
  ['127.0.0.1', 'en-GB', 'Your name', 'Take my place'],
  ['venue.test', 'ar-SA', 'اسمك', 'احجز دوري'],
]) {
  test(`the join form is usable within 100 kB, and asks no third party (${host}, ${locale})`, async ({
    server,
    newPage,
  }) => {
    const [venue, page] = [await server.venue(), await newPage({ locale })];
    await venue.walkIns('Lina');
    const [hosts, finished] = [new Set(), []];
    page.on('request', (request) => hosts.add(new URL(request.url()).host));
    page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
    page.on('requestfinished', (request) => finished.push(request));

    // Held back, to prove that the form does without it.
    const later = page.waitForRequest(/guest-later/);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(/guest-later/, (route) => released.then(() => route.continue()));

    await page.goto(`http://${host}:${server.port}/j/${venue.branch.join_code}`);
    await field(page, name).fill('Sam');
    await expect(button(page, join)).toBeEnabled();
    await expect(page.getByRole('group').first()).toContainText(/[1١]/);
    await later;

    const sizes = await Promise.all(finished.map((request) => request.sizes()));
    const bytes = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
    expect(bytes).toBeGreaterThan(20_000);
    expect(bytes).toBeLessThanOrEqual(100_000);

    await button(page, join).click();
    release();
    await expect(position(page)).toHaveText(/[2٢]/);
    expect([...hosts]).toEqual([`${host}:${server.port}`]);
  });
}
