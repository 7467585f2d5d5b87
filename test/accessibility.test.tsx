import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { sampleData } from '../dev/data/sample';
import { DEFAULT_SETTINGS } from '../src/types/settings';
import { openApp, tap } from './support/app';
import { recordsOf } from './support/backup';
import { MONDAY } from './support/records';
import { SCREEN_PATHS } from './support/screenPaths';

/** What can be tapped or typed in, and lacks a name or a role. */
function unnamedControls() {
  const isNamed = ({ props }) => Boolean(props.accessibilityLabel ?? props['aria-label']);
  const hasRole = ({ type, props }) =>
    type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
  const controls = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'TextInput' || (type === 'View' && props.onClick !== undefined),
  ).filter((control) => !isHiddenFromAccessibility(control));
  if (controls.length === 0) throw new Error('No controls were found at all.');
  return controls
    .filter((control) => !isNamed(control) || !hasRole(control))
    .map(({ props }) => props.style);
}

it.each(Object.entries(SCREEN_PATHS))('names every control on %s', async (_, [tab, ...buttons]) => {
  await openApp(recordsOf(sampleData(MONDAY)));
  await tap(tab, 'tab');
  for (const button of buttons) await tap(button);

  expect(unnamedControls()).toEqual([]);
});

it.each([
  ['the welcome cards', []],
  ['the permissions', ['Skip']],
])('names every control on %s', async (_, buttons) => {
  await openApp({ settings: DEFAULT_SETTINGS });
  for (const button of buttons) await tap(button);

  expect(unnamedControls()).toEqual([]);
});
