import { create } from 'zustand';

export type NoticeKind = 'info' | 'success' | 'warning';

export interface Notice {
  message: string;
  kind: NoticeKind;
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Shows `message` in the toast, replacing the current one. */
export function displayNotice(message: string, kind: NoticeKind = 'info'): void {
  useNoticeStore.setState({ notice: { message, kind } });
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}
