import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';

import { previewApi } from './control/previewApi';
import { PreviewPage } from './page/PreviewPage';
import { createPreviewServices } from './stand-ins/createPreviewServices';

function Preview() {
  return (
    <PreviewPage>
      <AppRoot createServices={createPreviewServices} />
    </PreviewPage>
  );
}

window.helioproofPreview = previewApi;
registerRootComponent(Preview);
