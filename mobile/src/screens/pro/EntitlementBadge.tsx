export function EntitlementBadge() {
  return null;
}
