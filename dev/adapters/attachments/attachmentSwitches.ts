import { createStore } from 'zustand/vanilla';

export const attachmentSwitchStore = createStore(() => ({
  isCameraDenied: false,
  isDiskFull: false,
}));
