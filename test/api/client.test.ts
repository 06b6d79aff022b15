import { createApiClient } from '../../src/api/client';

function createClient(status, data, overrides = {}) {
  const adapter = jest.fn(async config => ({
    status,
    data,
    headers: {},
    config,
  }));
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    baseUrl: 'https://api.curbnote.example',
    adapter,
    getToken: () => 'token',
    onUnauthorized,
    ...overrides,
  });
  return { api, adapter, onUnauthorized };
}

test('a refusal rejects with the code of the server', async () => {
  const { api } = createClient(409, '{"code":"already_member"}');

  await expect(api.get('/me')).rejects.toMatchObject({
    status: 409,
    code: 'already_member',
  });
});

test.each([200, 401, 511])(
  'an HTML page with status %d counts as unreachable',
  async status => {
    const { api, onUnauthorized } = createClient(
      status,
      '<html>Hotel Wi-Fi</html>',
    );

    await expect(api.get('/me')).rejects.toMatchObject({
      code: 'unreachable',
      isTransient: true,
    });
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test('a 401 for a token that has been replaced does not end the session', async () => {
  const getToken = jest.fn().mockReturnValueOnce('old').mockReturnValue('new');
  const { api, onUnauthorized } = createClient(
    401,
    '{"code":"token_expired"}',
    { getToken },
  );

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a path parameter stays one segment', async () => {
  const { api, adapter } = createClient(204, '');

  await api.delete('/organizations/members/{userId}', {
    path: { userId: '../me' },
  });

  expect(adapter.mock.calls[0][0].url).toBe('/organizations/members/..%2Fme');
});
