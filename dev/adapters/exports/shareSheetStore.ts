import type { SharedFile, ShareOutcome } from '@mastrino/mobile/src/adapters/exports/shareSheet';
import { createStore } from 'zustand/vanilla';

export const SHARE_PLATFORMS = ['iOS', 'Android'] as const;

interface ShareSheetState {
  platform: (typeof SHARE_PLATFORMS)[number];
  request?: { file: SharedFile; resolve: (outcome: ShareOutcome) => void };
}

export const shareSheetStore = createStore<ShareSheetState>(() => ({ platform: 'iOS' }));

export function openShareSheet(file: SharedFile): Promise<ShareOutcome> {
  return new Promise((resolve) => shareSheetStore.setState({ request: { file, resolve } }));
}

export function closeShareSheet(outcome: 'completed' | 'cancelled'): void {
  const { platform, request } = shareSheetStore.getState();
  shareSheetStore.setState({ request: undefined });
  request?.resolve(platform === 'Android' ? 'unknown' : outcome);
}
