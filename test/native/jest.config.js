module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.check.ts'],
  globalSetup: '<rootDir>/test/native/prebuild.ts',
  globalTeardown: '<rootDir>/test/native/removePrebuild.ts',
};
