// The browser talks to a real server, just as a phone does.
export { syncServer } from '../../mobile-app/services/device/syncServer.js';
