import type { ConfigContext } from 'expo/config';

/** Adds the server's address to app.json, and stops any build that has none. */
export default function createConfig({ config }: ConfigContext) {
  const serverUrl: unknown = process.env.SERVER_URL;
  if (typeof serverUrl !== 'string' || !/^https:\/\/\S*[^\s/]$/.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be the server's https:// address without a trailing slash, but is ${JSON.stringify(serverUrl)}. See docs/release.md.`,
    );
  }
  return { ...config, extra: { ...config.extra, serverUrl } };
}
