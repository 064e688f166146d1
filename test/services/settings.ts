/** The least that the production server starts with. */
export const REQUIRED_SETTINGS = {
  DATABASE_URL: 'mysql://hereabouts@db.invalid/hereabouts',
  SECRET: 'a secret that only the tests know of',
  OPERATOR_CONTACT: 'help@hereabouts.example',
  KANNEL_URL: 'http://kannel.invalid/cgi-bin/sendsms',
  KANNEL_USERNAME: 'hereabouts',
  KANNEL_PASSWORD: 'send&receive',
  TURN_URLS: 'turn:turn.invalid:3478',
  TURN_SECRET: 'a secret that the tests share with the relay',
};
