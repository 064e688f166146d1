import { authEndpoints, hashPhone } from '@hereabouts/contracts';
import { User } from '../people/entities';
import { newUser } from '../people/newUser';
import type { Platform } from '../platform/platform';
import { Codes, type CodeSettings } from './codes';
import { Session } from './entities';
import { newSession } from './sessions';

export function installAuth(platform: Platform, settings: CodeSettings): void {
  const { http, db, clock, sockets } = platform;
  const codes = new Codes(platform, settings);

  http.route(authEndpoints.requestCode, async ({ body }) => ({
    resendAt: new Date(await codes.send(body.phone)).toISOString(),
  }));

  http.route(authEndpoints.verify, ({ body: { phone, code } }) =>
    codes.redeem(phone, code, async ({ manager }) => {
      const known = await manager.findOneBy(User, { phoneHash: hashPhone(phone) });
      const user = known ?? newUser(phone, clock.now());
      if (!known) await manager.insert(User, user);
      const { token, session } = newSession(user.id, clock.now());
      await manager.insert(Session, session);
      return { token, isNew: user.displayName === null };
    })
  );

  http.route(authEndpoints.signOut, async ({ userId, sessionId }) => {
    await db.manager.delete(Session, sessionId);
    sockets.disconnect(userId, sessionId);
  });
}
