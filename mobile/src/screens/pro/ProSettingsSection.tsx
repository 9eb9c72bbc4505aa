export function ProSettingsSection() {
  return null;
}
