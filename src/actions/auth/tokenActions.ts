import type { AppThunk } from '../../redux/types';
import { getLocks } from '../account/locks';

export function renewToken(): AppThunk {
  return async (_dispatch, _getState, runtime) => {
    const previousToken = runtime.token;
    const { token } = await runtime.api.post('/me/session/renew');
    await getLocks(runtime).session.runExclusive(async () => {
      // The user may have signed out during the request.
      if (previousToken && runtime.token === previousToken) {
        await runtime.services.keychain.writeToken(token);
        runtime.token = token;
      }
    });
  };
}
