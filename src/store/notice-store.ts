import { create } from 'zustand';

export type NoticeKind = 'info' | 'success' | 'warning';

export interface Notice {
  message: string;
  kind: NoticeKind;
}

interface NoticeState {
  notice: Notice | null;
  /** The latest lesser notice that arrived during a warning. */
  deferredNotice: Notice | null;
}

export const useNoticeStore = create<NoticeState>(() => ({ notice: null, deferredNotice: null }));

/** Shows `message` in the toast. It follows a visible warning, unless it is a warning itself. */
export function displayNotice(message: string, kind: NoticeKind = 'info'): void {
  const isDeferred = useNoticeStore.getState().notice?.kind === 'warning' && kind !== 'warning';
  useNoticeStore.setState({ [isDeferred ? 'deferredNotice' : 'notice']: { message, kind } });
}

/** Ends the visible notice, and shows the deferred one. */
export function advanceNotice(): void {
  useNoticeStore.setState(({ deferredNotice }) => ({
    notice: deferredNotice,
    deferredNotice: null,
  }));
}

/** Dismisses every notice but a warning. */
export function dismissLesserNotices(): void {
  useNoticeStore.setState(({ notice }) => ({
    notice: notice?.kind === 'warning' ? notice : null,
    deferredNotice: null,
  }));
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null, deferredNotice: null });
}
