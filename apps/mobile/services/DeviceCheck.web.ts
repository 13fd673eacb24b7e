// A browser has nothing to inspect.
export { DeviceCheck } from './DeviceCheck.fake';
