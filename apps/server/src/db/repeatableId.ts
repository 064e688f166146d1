import { v5 as uuidV5 } from 'uuid';

const NAMESPACE = '6f1d0c7e-52b4-4a9b-9d53-0b7a3c8e41f2';

/** The id for a row that a member creates. A repeated request gets it again, and so finds that row. */
export function repeatableId(userId: string, request: string): string {
  return uuidV5(userId + request, NAMESPACE);
}
