export function ExportControls() {
  return null;
}
