/** Removes what a test left in `page` and its context. */
export async function resetPage(page, origin) {
  const context = page.context();
  const otherPages = context.pages().filter((otherPage) => otherPage !== page);
  await Promise.all(otherPages.map((otherPage) => otherPage.close()));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  // A document of the same origin unloads the app and keeps the renderer process.
  await page.goto('/api/health');
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'cookies,local_storage,indexeddb',
  });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}
