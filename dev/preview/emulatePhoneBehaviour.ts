import { router } from 'expo-router';
import { BackHandler, TextInput } from 'react-native';
import './preview.css';

/** The Escape key stands in for Android's Back button. */
function emulateBackButton(): void {
  const handlers = new Set<() => unknown>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  addEventListener('keyup', ({ key }) => {
    if (key !== 'Escape') return;
    // In a browser, Paper's dialog does not subscribe to BackHandler.
    const backdrop = document.querySelector<HTMLElement>('[data-testid="confirmation-backdrop"]');
    if (backdrop) return backdrop.click();
    const isHandled = [...handlers].reverse().some((handler) => handler());
    if (!isHandled && router.canGoBack()) router.back();
  });
}

/** A browser scrolls even a clipped view to reveal a focused field, which displaces an opening sheet. */
function preventClippedViewScrolling(): void {
  const resetScroll = ({ target }: Event) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
      target.scrollTop = 0;
  };
  addEventListener('scroll', resetScroll, { capture: true });
}

/** Fills the gaps between react-native-web and a phone. */
export function emulatePhoneBehaviour(): void {
  emulateBackButton();
  preventClippedViewScrolling();
  // The bottom sheet's text input calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
