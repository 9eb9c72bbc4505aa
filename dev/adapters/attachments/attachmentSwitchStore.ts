import { createStore } from 'zustand/vanilla';

export const attachmentSwitchStore = createStore(() => ({
  isCameraDenied: false,
  isCameraBroken: false,
  isDiskFull: false,
}));
