module.exports = {
  ...require('../jest.node'),
  displayName: 'e2e',
  testTimeout: 180_000,
  modulePathIgnorePatterns: ['<rootDir>/output/'],
};
