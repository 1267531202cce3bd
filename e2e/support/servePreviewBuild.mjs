// Serves a temporary build of the preview. Unlike the development server, a build loads in one
// request and does not reload a page under test when a source file changes.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

const outDir = mkdtempSync(path.join(tmpdir(), 'twoyes-preview-'));
process.on('exit', () => rmSync(outDir, { recursive: true }));

await build({ root: 'dev', build: { outDir }, logLevel: 'error' });
// The proxy would log an error for every connection that a closing page aborts.
await preview({ root: 'dev', build: { outDir }, logLevel: 'silent' });
