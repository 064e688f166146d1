import { ReportNotice, startReportNotices } from '../people/reportNotices';
import type { AppFeature } from './AppFeature';

export const reportsFeature: AppFeature = {
  start: startReportNotices,
  chat: { ChatsHeader: ReportNotice },
};
