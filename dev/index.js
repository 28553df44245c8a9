import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

// For public/spatialControls.js and the Playwright tests.
globalThis.fakeSpatialSession = services.spatialSession;

registerRootComponent(() => <App services={services} />);
