import {render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppShell} from '../../src/navigation/AppShell';

const PHONE_METRICS = {frame: {x: 0, y: 0, width: 390, height: 844}, insets: {top: 47, right: 0, bottom: 34, left: 0}};

/** Renders the whole app over a started `HeadlessDevice`, with `services` standing in for the device's capabilities. */
export function renderApp(device, services = {}) {
  // SQLite and the network answer at their own pace, as on a device, so updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppShell manager={device.manager} services={services} />
    </SafeAreaProvider>,
  );
}
