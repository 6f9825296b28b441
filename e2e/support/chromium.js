import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { skipUnless } from '../../server/testing/prerequisites.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM ||
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));

export const skipWithoutChromium = () =>
  skipUnless(
    executablePath,
    'Chromium is missing: install it (`apt-get install chromium`), or name its program in CHROMIUM.',
  );

// The map needs WebGL, which a machine with no graphics card draws in software.
export const launchChromium = () =>
  chromium.launch({
    executablePath,
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
