module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/bundles/*.check.ts'],
};
