export function AttachmentControls() {
  return null;
}
