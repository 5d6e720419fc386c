import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

async function openStep(app: AppDriver, step: number, { supportsTethering = true } = {}) {
  await app.launch({ preferences: { hasSeenGuide: false }, site: { supportsTethering } });
  for (let currentStep = 1; currentStep < step; currentStep += 1) {
    await app.pressButton(app.t('guide.next'));
  }
  await app.getText(app.t('guide.progress', { step, stepCount: 3 })).waitFor();
}

export const states: ScreenState[] = [
  { name: 'power', open: (app) => openStep(app, 1) },
  { name: 'cable', open: (app) => openStep(app, 2) },
  { name: 'cable-no-tethering', open: (app) => openStep(app, 2, { supportsTethering: false }) },
  { name: 'find', open: (app) => openStep(app, 3) },
  {
    name: 'reopened',
    async open(app) {
      await app.launch({ path: '/guide' });
      await app.getHeading(app.t('guide.title')).waitFor();
    },
  },
];
