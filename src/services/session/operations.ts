import type { EndReason } from '../../api/sessions/shapes';
import type { Language } from '../../api/vocabulary';
import { i18n } from '../i18n/translator';
import { readDeviceRecord, updateDeviceRecord, type Account } from '../storage/deviceRecord';
import type { Operation } from '../store';
import { accountChanged, selectIsActive } from './slice';

export const signIn =
  (email: string, password: string): Operation =>
  async (_dispatch, _getState, { device, api, relaunch }) => {
    // Written first, so that the device keeps one id however often it signs in.
    const { deviceId } = await updateDeviceRecord(device, { account: undefined });
    const credentials = { email, password, deviceId, ...(await device.describe()) };
    const { token, sessionId, user } = await (await api()).sessions.signIn(credentials);
    await device.vault.write(token);
    await updateDeviceRecord(device, { account: { user, sessionId, superseded: false } });
    await relaunch();
  };

/** Works offline too. What the user has stored, pending saves included, waits for their next sign-in. */
export const signOut =
  (): Operation =>
  async (dispatch, getState, { api }) => {
    const { account } = getState().session;
    await dispatch(leave());
    // If the server is out of reach, the next sign-in ends this session, whose token the device no longer holds.
    if (account)
      api()
        .then(({ sessions }) => sessions.revoke(account.sessionId))
        .catch(() => {});
  };

/** The server has ended this device's session. */
export const endSession =
  (reason: EndReason): Operation =>
  async (dispatch, getState, { closed }) => {
    if (closed.aborted) return;
    if (reason !== 'superseded') await dispatch(leave(reason));
    else if (selectIsActive(getState())) await dispatch(updateAccount({ superseded: true }));
  };

export const updateAccount =
  (change: Partial<Account>): Operation =>
  async (dispatch, getState, { device }) => {
    const { account } = getState().session;
    if (!account) return;
    dispatch(accountChanged({ ...account, ...change }));
    if (await dispatch(holdsTheDevice()))
      await updateDeviceRecord(device, { account: getState().session.account });
  };

/** Forgets the account and goes to sign-in. */
export const leave =
  (notice?: 'revoked' | 'expired'): Operation =>
  async (dispatch, _getState, { device, relaunch }) => {
    if (await dispatch(holdsTheDevice())) {
      await updateDeviceRecord(device, { account: undefined });
      await device.vault.clear();
    }
    await relaunch(notice);
  };

export const chooseLanguage =
  (language: Language): Operation =>
  async (_dispatch, getState, { device, api }) => {
    await i18n.changeLanguage(language);
    await updateDeviceRecord(device, { language });
    // The server's copy only sets the language that another device starts in.
    if (selectIsActive(getState()))
      api()
        .then(({ sessions }) => sessions.setLanguage(language))
        .catch(() => {});
  };

/** In a browser, another tab may have signed in since this one did. Its account must be left alone. */
export const holdsTheDevice =
  (): Operation<boolean> =>
  async (_dispatch, getState, { device }) =>
    (await readDeviceRecord(device)).account?.sessionId === getState().session.account?.sessionId;
