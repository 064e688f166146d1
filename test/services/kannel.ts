import { writeFileSync } from 'node:fs';
import { freePort, LOOPBACK, type Programs } from './programs';
import { REQUIRED_SETTINGS } from './settings';

const FAKE_SMS_CENTRE = '/usr/lib/kannel/test/fakesmsc';

/** A real gateway, whose messages end up in Kannel's own fake SMS centre. */
export async function startKannel({ directory, start }: Programs) {
  const [admin, box, centre, sendSms] = await Promise.all([1, 2, 3, 4].map(freePort));
  const config = `${directory}/kannel.conf`;
  writeFileSync(
    config,
    `group = core
admin-interface = ${LOOPBACK}
admin-port = ${admin}
admin-password = unused
smsbox-interface = ${LOOPBACK}
smsbox-port = ${box}

group = smsc
smsc = fake
port = ${centre}
connect-allow-ip = ${LOOPBACK}

group = smsbox
bearerbox-host = ${LOOPBACK}
sendsms-interface = ${LOOPBACK}
sendsms-port = ${sendSms}

group = sendsms-user
username = ${REQUIRED_SETTINGS.KANNEL_USERNAME}
password = ${REQUIRED_SETTINGS.KANNEL_PASSWORD}
`
  );
  await start(['bearerbox', config], /Start-up done/);
  const smsCentre = await start(
    [FAKE_SMS_CENTRE, '-H', LOOPBACK, '-r', String(centre), '-m', '0', '1 2 text unsent'],
    /fakesmsc starting/
  );
  const smsBox = await start(['smsbox', config], /Connected to bearerbox/);

  return Object.assign(smsBox, {
    url: `http://${LOOPBACK}:${sendSms}/cgi-bin/sendsms`,
    async codeFor(phone: string) {
      const [, code = ''] = await smsCentre.prints(new RegExp(`\\${phone} text (\\d{6}) `));
      return code;
    },
  });
}
export type Kannel = Awaited<ReturnType<typeof startKannel>>;
