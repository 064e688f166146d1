import { ApiClient } from '../client/apiClient';

/** The server's `/dev` routes, which stay in reach while a phone is offline. */
export const devApi = new ApiClient(location.origin);
