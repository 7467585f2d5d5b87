import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SOURCES = ['app.json', 'package.json', 'assets', 'plugins', 'src', 'targets'];

/** Generates both native projects in a scratch copy, since prebuild also writes to its sources. */
export default function prebuild({ rootDir }) {
  const scratch = mkdtempSync(join(tmpdir(), 'soak-prebuild-'));
  for (const name of SOURCES) cpSync(join(rootDir, name), join(scratch, name), { recursive: true });
  symlinkSync(join(rootDir, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  execSync('npm run -s expo:offline -- prebuild --no-install', { cwd: scratch, stdio: 'pipe' });
  process.env.SOAK_PREBUILD = scratch;
}
