/** Unit, screen and server tests. The browser tests in e2e/ have their own run. */
module.exports = {
  projects: ['<rootDir>/{core,server,mobile,dev}/jest*.config.js'],
  // The first screen test transforms React Native, which takes minutes on a cold cache.
  testTimeout: 240_000,
};
