import {AppShell} from '../../src/navigation/AppShell';
import {renderInSafeArea} from './renderInSafeArea';

/** Renders the whole app over a started `HeadlessDevice`, with `services` standing in for the device's capabilities. */
export function renderApp(device, services = {}) {
  // SQLite and the network complete asynchronously, as on a device, so updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return renderInSafeArea(<AppShell manager={device.manager} services={services} />);
}
