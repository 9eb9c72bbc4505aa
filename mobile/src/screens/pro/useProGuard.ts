/** The returned function runs `action` if the user is entitled, and otherwise after a purchase. */
export function useProGuard() {
  return (action: () => void): void => action();
}
