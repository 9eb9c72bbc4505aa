export function FakeShareSheet() {
  return null;
}
