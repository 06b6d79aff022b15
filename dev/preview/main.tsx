import axios from 'axios';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createFakeServices, type FakeServices } from '../fakes';
import FakeMapView from '../fakes/map/FakeMapView';
import { createBrowserSqlite } from '../fakes/sqlite/browserSqlite';
import Panel from './Panel';

declare global {
  interface Window {
    /** For browser tests and the console. */
    fakes: FakeServices;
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

createRoot(document.getElementById('phone')!).render(
  <App services={services} />,
);
if (window.matchMedia('(min-width: 760px)').matches) {
  createRoot(document.getElementById('panel')!).render(
    <Panel fakes={services} />,
  );
}
