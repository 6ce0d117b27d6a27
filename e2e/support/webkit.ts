import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect } from '@playwright/test';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Opens `url` in WebKitGTK through its WebDriver. It needs a display, such as xvfb-run's. */
export async function openInWebKit(url) {
  const port = await findFreePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: 'ignore',
  });
  await once(driver, 'spawn');

  async function sendCommand(method, path, body) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebDriver ${path} failed: ${value.message}`);
    return value;
  }

  try {
    await expect(() => sendCommand('GET', '/status')).toPass({ timeout: 20_000 });
    const { sessionId } = await sendCommand('POST', '/session', { capabilities: {} });
    await sendCommand('POST', `/session/${sessionId}/url`, { url });
    return {
      page: {
        evaluate: (pageFunction) =>
          sendCommand('POST', `/session/${sessionId}/execute/sync`, {
            script: `return (${pageFunction})${typeof pageFunction === 'string' ? '' : '()'}`,
            args: [],
          }),
      },
      close: () => sendCommand('DELETE', `/session/${sessionId}`).finally(() => driver.kill()),
    };
  } catch (error) {
    driver.kill();
    throw error;
  }
}
