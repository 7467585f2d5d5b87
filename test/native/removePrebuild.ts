import { rmSync } from 'node:fs';

export default function removePrebuild() {
  rmSync(process.env.SOAK_PREBUILD, { recursive: true });
}
