import type { HistoryPage, HistoryQuery } from '@hereabouts/contracts';
import type { History, MessageWindow } from './state';

const MOST_OLDER_WINDOWS = 3;

export function covers({ fromSeq, toSeq = Infinity }: MessageWindow, seq: number): boolean {
  return fromSeq <= seq && seq <= toSeq;
}

/** The window that holds a place in the conversation, or else the newest one. */
export function windowAt(history: History, seq = Infinity): MessageWindow {
  return history.older?.find(window => covers(window, seq)) ?? history;
}

/** A window's first message does not count, since how a row looks depends on the one before it. */
export function isInside(history: History | undefined, seq: number): boolean {
  return !!history && windowAt(history, seq).fromSeq < seq;
}

/** A page begins right where it was asked from, even if the messages there are hidden. */
export function windowOf(page: HistoryPage, asked: HistoryQuery = {}): MessageWindow {
  const lastSeq = page.newerCursor === null ? undefined : Number(page.newerCursor);
  return {
    messages: [...page.items].reverse(),
    fromSeq: asked.newerCursor ? Number(asked.newerCursor) + 1 : Number(page.nextCursor),
    toSeq: asked.cursor ? Number(asked.cursor) - 1 : lastSeq,
  };
}

function touch(a: MessageWindow, b: MessageWindow): boolean {
  return a.fromSeq <= (b.toSeq ?? Infinity) + 1 && b.fromSeq <= (a.toSeq ?? Infinity) + 1;
}

/** Makes one window of all that a page touches, wide enough to merge the page's messages into. */
export function withRoomFor(history: History, page: MessageWindow): History {
  const { older = [] } = history;
  const touched = [...older, history]
    .filter(window => touch(window, page))
    .sort((a, b) => a.fromSeq - b.fromSeq);
  const apart = older.filter(window => !touched.includes(window));
  const messages = touched.flatMap(window => window.messages);
  const fromSeq = Math.min(...[page, ...touched].map(window => window.fromSeq));
  const toSeq = Math.max(...[page, ...touched].map(window => window.toSeq ?? Infinity));
  return toSeq === Infinity
    ? { ...history, messages, fromSeq, older: apart }
    : { ...history, older: [...apart, { messages, fromSeq, toSeq }].slice(-MOST_OLDER_WINDOWS) };
}
