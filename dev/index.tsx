import { registerRootComponent } from 'expo';

import { App } from '../src/modules/app/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { getPreviewControls } from './preview/previewControls';
import { simulateFontScale } from './preview/simulateFontScale';

const services = createPreviewServices();
const { fontScale } = getPreviewControls();
if (fontScale) simulateFontScale(fontScale);

registerRootComponent(() => <App services={services} />);
