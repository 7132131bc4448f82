import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { LibraryAccess, Services } from '@pare/contracts';
import express from 'express';
import {
  type BrowserContextOptions,
  chromium,
  type ConsoleMessage,
  type Page,
} from 'playwright-core';
import which from 'which';
import { startPreviewServer } from '../server/preview-server';
import { openSandbox, type Sandbox } from '../services';
import { AppDriver } from './app-driver';
import { createEncoderControl, type EncoderControl } from './encoder-control';

export interface PreviewOptions extends BrowserContextOptions {
  /** Defaults to `granted`. */
  access?: LibraryAccess;
  /** Served instead of the sandbox's own, as for a library too large to keep on disk. */
  services?: Partial<Services>;
  /** Added to Chromium's command line. */
  browserArguments?: string[];
}

export interface Preview {
  page: Page;
  app: AppDriver;
  sandbox: Sandbox;
  encoderControl: EncoderControl;
  url: string;
  /** Console errors, uncaught exceptions and requests to any other origin. */
  problems: string[];
  /** Loads the app alone, filling the viewport. A second call is a force-quit and a relaunch. */
  launchApp(): Promise<void>;
  close(): Promise<void>;
}

/** An image or video can still be loading when the app unmounts it and releases its file. */
function isReleasedFileError(message: ConsoleMessage): boolean {
  return message.location().url.includes('/sandbox/derived/') && message.text().includes('404');
}

function collectProblems(page: Page, url: string): string[] {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error' && !isReleasedFileError(message)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(`${url}/`)) {
      problems.push(`Request to another origin: ${request.url()}`);
    }
  });
  return problems;
}

/** Starts Chromium and a preview server over an empty temporary sandbox. */
export async function launchPreview(
  pageDirectory: string,
  { access = 'granted', services, browserArguments = [], ...contextOptions }: PreviewOptions = {},
): Promise<Preview> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: ['--disable-gpu', '--autoplay-policy=no-user-gesture-required', ...browserArguments],
  });
  const sandboxDirectory = await mkdtemp(path.join(tmpdir(), 'pare-sandbox-'));
  const sandbox = await openSandbox(sandboxDirectory);
  await sandbox.system.updateSettings({ access });
  const encoderControl = createEncoderControl(services?.encoder ?? sandbox.services.encoder);
  const server = await startPreviewServer({
    httpServer: createServer(),
    sandbox: {
      ...sandbox,
      services: { ...sandbox.services, ...services, encoder: encoderControl.encoder },
    },
    sandboxDirectory,
    servePage: express.static(pageDirectory),
    port: 0,
  });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    ...contextOptions,
  });
  page.setDefaultTimeout(90_000);

  return {
    page,
    app: new AppDriver(page),
    sandbox,
    encoderControl,
    url: server.url,
    problems: collectProblems(page, server.url),
    async launchApp() {
      await page.goto(`${server.url}/app.html`);
    },
    async close() {
      await browser.close();
      await server.close();
      await rm(sandboxDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
