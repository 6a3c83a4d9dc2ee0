import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveSession } from '@/data/sessionWriter';
import type { SessionResult } from '@/domain/session';

import type { CoreStores } from './coreStores';

export interface FinishedSession {
  result: SessionResult;
  saveStatus: 'saving' | 'saved' | 'failed' | 'deleted';
}

interface SessionState {
  /** What Results shows. It stays in memory, so a failed save can be retried. */
  finishedSession: FinishedSession | null;
  /** Home explains that a long pause discarded the last session. */
  isDiscardNoticeShown: boolean;
  /** Sets `finishedSession` at once and saves it. Never rejects: see `saveStatus`. */
  saveResult(result: SessionResult): Promise<void>;
  /** Keeps Results from linking to a session that no longer exists. */
  markSessionDeleted(sessionId: string): void;
  showDiscardNotice(): void;
  hideDiscardNotice(): void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({ dataStore }: CoreStores): SessionStore {
  return createStore<SessionState>((set, get) => ({
    finishedSession: null,
    isDiscardNoticeShown: false,

    async saveResult(result) {
      const previous = get().finishedSession;
      if (previous?.result === result && previous.saveStatus !== 'failed') return;
      set({ finishedSession: { result, saveStatus: 'saving' }, isDiscardNoticeShown: false });
      try {
        await dataStore.getState().commitChange((sql) => saveSession(sql, result));
        set({ finishedSession: { result, saveStatus: 'saved' } });
      } catch {
        set({ finishedSession: { result, saveStatus: 'failed' } });
      }
    },

    markSessionDeleted(sessionId) {
      const result = get().finishedSession?.result;
      if (result?.session.id === sessionId)
        set({ finishedSession: { result, saveStatus: 'deleted' } });
    },

    showDiscardNotice: () => set({ isDiscardNoticeShown: true }),
    hideDiscardNotice: () => set({ isDiscardNoticeShown: false }),
  }));
}
