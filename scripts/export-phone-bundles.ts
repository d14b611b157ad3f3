// Compiles the app for iOS and Android, which catches imports that only the web accepts. It needs neither SDK.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { exportApp } from './build/expo';

const folder = resolve('mobile/.expo/phone-build');
exportApp(['ios', 'android'], folder);

for (const platform of ['ios', 'android']) {
  const bundles = readdirSync(`${folder}/_expo/static/js/${platform}`);
  assert(
    bundles.some((name) => name.endsWith('.hbc')),
    `No Hermes bundle for ${platform}`,
  );
}
