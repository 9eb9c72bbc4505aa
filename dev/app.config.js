const { expo: releaseConfig } = require('../mobile/app.json');

/** The release's configuration under its own name, so that both builds fit on one phone. */
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./', '"../mobile/'));

module.exports = {
  ...config,
  name: 'Mastrino Dev',
  scheme: 'mastrino-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { name: config.name, favicon: config.icon },
};
