import { readFileSync, statSync } from 'node:fs';

const LARGEST_BYTES = 5_500_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundle = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;

  it('is at most 5.5 MB of Hermes bytecode', () => {
    expect(bundle).toMatch(/\.hbc$/);
    expect(statSync(bundle).size).toBeLessThanOrEqual(LARGEST_BYTES);
  });

  it('holds the app and nothing from dev/ or test/', () => {
    const { sources } = readJson(`${bundle}.map`);

    expect(sources).toContain('/App.tsx');
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});
