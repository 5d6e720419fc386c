import type { ConfigSection, InputField } from '@controller/config/types';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import type { Fault } from '@dev/simulator/faults';
import type { SiteOptions } from '@dev/simulator/simulatedSite';

import { logIn } from './login';
import type { AppDriver } from '../harness/AppDriver';

type FieldTexts = Partial<Record<InputField, string>>;

/** Launches the app and logs in to the first controller of `site`. */
export async function launchIntoOverview(app: AppDriver, site: SiteOptions = {}) {
  const controllers = site.controllers ?? [FRONT_ENTRANCE];
  await app.launch({ site: { restartDelayMs: 500, ...site, controllers } });
  await logIn(app, controllers[0].name);
  await app.getText(app.t('overview.details.drift')).waitFor();
}

export async function injectFault(app: AppDriver, fault: Fault) {
  await app.runInPage(({ site }, injectedFault) => site.injectFault(injectedFault), fault);
}

export async function unplugCable(app: AppDriver) {
  await app.runInPage(({ site }) => site.unplugCable());
  await app.getText(app.t('overview.lost.title')).waitFor();
}

export async function openEditor(app: AppDriver, section: ConfigSection) {
  await app.pressButton(app.t(`editors.sections.${section}`));
  await app.getHeading(app.t(`editors.sections.${section}`)).waitFor();
}

/** Leaves no field focused. */
export async function fillFields(app: AppDriver, texts: FieldTexts) {
  for (const [field, text] of Object.entries(texts)) {
    const input = app.getField(app.t(`editors.fields.${field as InputField}`));
    await input.fill(text);
    await input.blur();
  }
}

export async function toggleSwitch(app: AppDriver, field: InputField) {
  await app.page.getByRole('switch', { name: app.t(`editors.fields.${field}`) }).click();
}

/** Starts and ends on the overview. */
export async function editSection(app: AppDriver, section: ConfigSection, texts: FieldTexts) {
  await openEditor(app, section);
  await fillFields(app, texts);
  await app.pressButton(app.t('common.done'));
}

/** Starts and ends on the overview. */
export async function editAddressAndServer(app: AppDriver) {
  await editSection(app, 'network', { 'network.ip': '10.20.4.60' });
  await editSection(app, 'server', { 'server.host': 'access.hq.example', 'server.port': '8443' });
}

/** Starts and ends on the overview. */
export async function turnSshOff(app: AppDriver) {
  await openEditor(app, 'security');
  await toggleSwitch(app, 'security.sshEnabled');
  await app.pressButton(app.t('common.done'));
}

export async function openReview(app: AppDriver) {
  await app.pressButton(app.t('review.title'));
  await app.getHeading(app.t('review.title')).waitFor();
}

/** Starts on the overview, with pending edits. */
export async function startApply(app: AppDriver, { hasWarnings = false } = {}) {
  await openReview(app);
  await app.pressButton(app.t('review.apply'));
  if (hasWarnings) {
    await app.pressButton(app.t('review.confirmWarnings.confirm'));
  }
}
