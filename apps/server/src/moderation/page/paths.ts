const ROOT = '/moderation';

export const paths = {
  queue: ROOT,
  signIn: `${ROOT}/sign-in`,
  signOut: `${ROOT}/sign-out`,
  suspended: `${ROOT}/suspended`,
  log: `${ROOT}/log`,
  case: (id: string) => `${ROOT}/cases/${id}`,
  photo: (reportId: string) => `${ROOT}/reports/${reportId}/photo`,
  sentPhoto: (reportId: string, id: string) => `${ROOT}/reports/${reportId}/photos/${id}`,
};
