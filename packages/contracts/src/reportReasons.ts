export const reportReasons = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'danger',
  'childSafety',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

/** Gravest first. Such reports lead the moderators' queue, and have them texted. */
export const urgentReasons: readonly ReportReason[] = ['danger', 'childSafety', 'underage'];
