import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

/** An empty page of the preview's origin, from which its storage can be filled before it starts. */
export const BLANK_PAGE_PATH = '/blank.html';

/** Serves the exported preview on a free loopback port. */
export async function servePreview() {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const body = pathname === BLANK_PAGE_PATH ? '' : await readFile(filePath).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(body === null ? 404 : 200, { 'content-type': contentType }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
