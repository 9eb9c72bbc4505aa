import { Redirect } from 'expo-router';

/** A link to something that doesn't exist leads to Home. */
export function NotFoundScreen() {
  return <Redirect href="/" />;
}
