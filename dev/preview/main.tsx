import axios from 'axios';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createFakeServices, type FakeServices } from '../fakes';
import FakeMapView from '../fakes/map/FakeMapView';
import { createBrowserSqlite } from '../fakes/sqlite/browserSqlite';
import Panel from './Panel';
import { FontScaleContext } from './scaledReactNative';

declare global {
  interface Window {
    /** For browser tests and the console. */
    fakes: FakeServices;
    /** Sets the system text size: 2 is 200%. */
    setFontScale(fontScale: number): void;
  }
}

const services = createFakeServices({
  host: 'preview',
  apiUrl: window.location.origin,
  disk: window.localStorage,
  httpAdapter: axios.getAdapter('xhr'),
  sqlite: createBrowserSqlite(),
  MapView: FakeMapView,
});
window.fakes = services;

const phoneRoot = createRoot(document.getElementById('phone')!);
const app = <App services={services} />;
window.setFontScale = fontScale =>
  phoneRoot.render(
    <FontScaleContext value={fontScale}>{app}</FontScaleContext>,
  );
window.setFontScale(1);
if (window.matchMedia('(min-width: 760px)').matches) {
  createRoot(document.getElementById('panel')!).render(
    <Panel fakes={services} />,
  );
}
