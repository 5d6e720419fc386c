import { act, screen } from 'expo-router/testing-library';

import { toPasswordInputs } from '@controller/config/configInputs';
import { SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { mergeProfileDraftAtom } from '@state/configDraft';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { renderOverview } from '@test/screens/renderOverview';
import { pressButtons } from '@test/screens/userActions';

describe('with the password of a profile', () => {
  beforeEach(async () => {
    const services = await launchFakeServices({ controllers: [createFakeController()] });
    const store = await renderOverview(services);
    const profile = { id: 'profile-1', name: 'Head office', passwordId: 'password-1' };
    act(() => store.set(mergeProfileDraftAtom, toPasswordInputs(SITE_PROFILE_PASSWORD), profile));
    await pressButtons('Security');
  });

  it('puts it in no field, where it could be revealed without a prompt', () => {
    expect(screen.queryAllByDisplayValue(SITE_PROFILE_PASSWORD)).toHaveLength(0);
  });

  it('offers an empty field once it is removed', async () => {
    await pressButtons('Don’t use it');

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('');
  });
});
