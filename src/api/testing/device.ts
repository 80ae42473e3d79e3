import { ACCOUNTS, PASSWORD } from '../memory/accounts';

/** A device on either version of the Api. `refusals` collects the 401s that its connection was told of. */
export function newDevice(connect) {
  const device = { token: null, refusals: [] };
  device.api = connect({
    getToken: () => device.token,
    onUnauthorized: (error) => device.refusals.push(error.body),
  });
  return device;
}

/** Signs in as `admin`, `dealer`, `otherAdmin` or `otherDealer`, and gives `{ api, token, sessionId, user, refusals }`. */
export async function signInDevice(connect, who, deviceId = 'phone') {
  const device = newDevice(connect);
  const { email } = ACCOUNTS[who];
  const credentials = { email, password: PASSWORD, deviceId, deviceName: deviceId, platform: 'android' };
  return Object.assign(device, await device.api.sessions.signIn(credentials));
}
