import { CallButtons } from '../calls/CallButtons';
import { CallEntry } from '../calls/CallEntry';
import { CallProvider } from '../calls/CallProvider';
import { startCalls } from '../calls/start';
import { summarizeCall } from '../calls/wording';
import type { AppFeature } from './AppFeature';

export const callsFeature: AppFeature = {
  start: startCalls,
  Provider: CallProvider,
  chat: {
    HeaderActions: CallButtons,
    messageTypes: { call: { Card: CallEntry, summarize: summarizeCall } },
  },
};
