import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { handlePrintRequest } from '../../dev/printing/handlePrintRequest';

const HOST = '127.0.0.1';
const ANY_FREE_PORT = 0;
const INDEX_PATH = '/index.html';
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the files of `exportDirectory` and `POST /print`. Any other path gets index.html. */
export async function servePreview(exportDirectory: string): Promise<PreviewServer> {
  const filesByUrlPath = readFiles(exportDirectory);
  const server = createServer((request, response) =>
    handlePrintRequest(request, response, () => {
      const [requestPath = ''] = (request.url ?? '').split('?');
      const urlPath = filesByUrlPath.has(requestPath) ? requestPath : INDEX_PATH;
      const contentType = CONTENT_TYPES[path.extname(urlPath)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(filesByUrlPath.get(urlPath));
    }),
  );
  await once(server.listen(ANY_FREE_PORT, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function readFiles(directory: string): Map<string, Buffer> {
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => {
      const filePath = path.join(entry.parentPath, entry.name);
      const relativePath = path.relative(directory, filePath).replaceAll(path.sep, '/');
      return [encodeURI(`/${relativePath}`), readFileSync(filePath)] as const;
    });
  return new Map(entries);
}
