import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppStore } from '@/store';

import type { FileAdapter } from '../device/files';
import type { AppSocket } from '../realtime/socket';

/** What chat needs of one signed-in session. None of it depends on React. */
export interface ChatSession {
  token: string;
  store: AppStore;
  socket: AppSocket;
  files: Pick<FileAdapter, 'getKeptPhotoUri' | 'deleteKeptPhoto'>;
  /** Resolves once the current state is in storage. */
  persistState: () => Promise<unknown>;
}

/** The options of a mutation whose result stays out of the API cache. */
export const UNTRACKED = { track: false };

export function isSessionActive({ store, token }: ChatSession): boolean {
  return store.getState().session.token === token;
}

/** Drops an action that outlives its session, so that it cannot reach the next account's state. */
export function dispatchInSession(session: ChatSession, action: UnknownAction): void {
  if (isSessionActive(session)) session.store.dispatch(action);
}
