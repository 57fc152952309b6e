// How a developer or an end-to-end test steers the browser stand-ins.

/** Dispatch a `CustomEvent` of this name on `window` to scan the code in its `detail`. */
export const SCAN_EVENT_NAME = 'stand-in:scan';

/** Set this localStorage key to `denied` or `blocked` to refuse the camera. */
export const CAMERA_PERMISSION_KEY = 'stand-in:camera-permission';

/** Set this localStorage key to `denied` to have the app ask for notifications. */
export const NOTIFICATION_PERMISSION_KEY = 'stand-in:notification-permission';
