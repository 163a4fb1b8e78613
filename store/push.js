import {
  registerDevice,
  requestPermissionOnce,
  unregisterDevice,
} from "../services/pushRegistration";
import { api } from "./api";

// No caller reports a failure of these endpoints, because the inbox has every notification.
const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestPushPermission: build.mutation({ query: () => requestPermissionOnce }),
    registerPushToken: build.mutation({ query: () => registerDevice }),
    unregisterPushToken: build.mutation({ query: () => unregisterDevice }),
  }),
});

export const requestPushPermission = pushApi.endpoints.requestPushPermission.initiate;
export const registerPushToken = pushApi.endpoints.registerPushToken.initiate;
export const unregisterPushToken = pushApi.endpoints.unregisterPushToken.initiate;
