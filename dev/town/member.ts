import { authEndpoints, meEndpoints, type Me, type MeUpdate } from '@hereabouts/contracts';
import { ApiClient } from '../client/apiClient';
import { SocketClient } from '../client/socketClient';
import { devEndpoints } from '../server/endpoints';

/** Somebody who uses a dev server from Node, through its public API and socket. */
export class Member extends ApiClient {
  private constructor(
    baseUrl: string,
    override readonly token: string,
    /** The account as it was on connecting. */
    readonly me: Me,
    public socket: SocketClient
  ) {
    super(baseUrl, token);
  }

  static async signUp(baseUrl: string, phone: string, profile: MeUpdate): Promise<Member> {
    const visitor = new ApiClient(baseUrl);
    await visitor.call(authEndpoints.requestCode, { body: { phone } });
    const { code } = await visitor.call(devEndpoints.code, { params: { phone } });
    const { token } = await visitor.call(authEndpoints.verify, { body: { phone, code } });
    await new ApiClient(baseUrl, token).call(meEndpoints.update, { body: profile });
    return Member.connect(baseUrl, token);
  }

  static async connect(baseUrl: string, token: string): Promise<Member> {
    const me = await new ApiClient(baseUrl, token).call(meEndpoints.get);
    return new Member(baseUrl, token, me, await SocketClient.open(baseUrl, token));
  }

  get id(): string {
    return this.me.id;
  }
}
