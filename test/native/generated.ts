import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const pathTo = (...parts) => join(process.env.SOAK_PREBUILD, ...parts);

export const textOf = (...parts) => readFileSync(pathTo(...parts), 'utf8');

/** The React Native libraries whose native code goes into a platform's build. */
export function linkedLibraries(platform) {
  const command = `npx --no -- expo-modules-autolinking react-native-config --json -p ${platform}`;
  return Object.keys(JSON.parse(execSync(command, { encoding: 'utf8' })).dependencies);
}
