import { expect, test } from '@playwright/test';

import { HOSTED_ENGINE_HTML } from '@dev/hosted-engine-html';
import { openInChromium } from '@dev/node/chromium';
import { startNodeRenderer } from '@dev/node/node-renderer';

async function openWithSyntaxError(url) {
  const session = await openInChromium('about:blank');
  // The policy allows scripts by hash, so it would block the altered one before it is parsed.
  const body = HOSTED_ENGINE_HTML.replace('Content-Security-Policy', '').replace(
    '</script></body>',
    '@$&',
  );
  await session.page.route('**/engine.html', (route) =>
    route.fulfill({ contentType: 'text/html', body }),
  );
  await session.page.goto(url);
  return session;
}

test('an engine script that cannot be parsed is reported as unsupported', async () => {
  const renderer = await startNodeRenderer(openWithSyntaxError);
  const request = renderer.engineClient.sendRequest('seekPreview', { timeMs: 0 });
  await expect(request.finally(renderer.close)).rejects.toMatchObject({
    code: 'engineUnsupported',
  });
});
