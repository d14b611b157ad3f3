// Classes have no effect in the other tests, and the browser's differ from the phone's.
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

let styles;
beforeAll(() => {
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    env,
    stdio: 'pipe',
  });
  styles = cssToReactNativeRuntime(css.toString());
});

test('colours have a light and a dark value', () => {
  expect(styles.rootVariables['--paper']).toEqual({ light: [255, 255, 255], dark: [0, 0, 0] });
});

test('the hairline is a colour, and draws no border of its own', () => {
  const rule = JSON.stringify(styles.rules['border-hairline']);
  expect(rule).toContain('borderColor');
  expect(rule).not.toContain('borderWidth');
});

test('text sizes are plain points, for the phone to enlarge', () => {
  const rule = JSON.stringify(styles.rules['text-title']);
  expect(rule).toContain('"fontSize":22');
  expect(rule).toMatch(/lineHeight\W+28\b/);
});
