import { render } from '@testing-library/react-native';
import App from '../../App';

/** Renders the whole app on a device from createDevice. */
export function renderApp(device) {
  return render(<App services={device.fakes} />);
}
