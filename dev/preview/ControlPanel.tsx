import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Preview } from './createPreview';
import { TEST_LOGIN } from '../simulator/credentials';

/** Equal to the breakpoint in preview.css. */
const MIN_WINDOW_WIDTH = 760;

interface Action {
  label: string;
  run: () => void;
  result?: string;
  isActive?: boolean;
}

function listActionGroups({ site, phone }: Preview, linkStatus: string): Record<string, Action[]> {
  return {
    Cable: [
      { label: 'Cable out', isActive: linkStatus === 'disconnected', run: site.unplugCable },
      { label: 'Site network', isActive: linkStatus === 'wired', run: site.plugIntoSite },
      { label: 'Tethering', isActive: linkStatus === 'tethering', run: site.plugIntoController },
    ],
    Controllers: [
      { label: 'Empty site', result: 'No controller answers any more.', run: site.removeAllHosts },
      {
        label: 'Add a new one',
        result: 'A controller with factory settings has started.',
        run: () => site.addFactoryControllers(1),
      },
    ],
    Faults: [
      {
        label: 'Fail next write',
        result: 'The next write will fail.',
        run: () => site.failNextCall('upload'),
      },
      {
        label: 'Fail next activation',
        result: 'The next activation will fail.',
        run: () => site.failNextCall('apply'),
      },
      {
        label: 'Regenerate host keys',
        result: 'Every controller has a new host key.',
        run: () => site.getControllers().forEach((controller) => controller.regenerateHostKey()),
      },
    ],
    Reset: [
      { label: 'Reset site', result: 'The site is as it was at the start.', run: site.reset },
      {
        label: 'Reset site and app',
        run: () => {
          phone.reset();
          window.location.assign('/');
        },
      },
    ],
  };
}

export function ControlPanel(preview: Preview): ReactNode {
  const { wiredNetwork } = preview.site.transports;
  const { width } = useWindowDimensions();
  const [lastResult, setLastResult] = useState<string>();
  const linkStatus = useSyncExternalStore(
    (listener) => {
      const subscription = wiredNetwork.addLinkListener(listener);
      return () => subscription.remove();
    },
    () => wiredNetwork.getLink().status,
  );

  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <>
      <h1>Simulated site</h1>
      <p>
        No real controller is contacted. The Esc key closes a sheet, like Android’s back button.
      </p>
      <h2>Test login</h2>
      <dl>
        <dt>Username</dt>
        <dd>{TEST_LOGIN.username}</dd>
        <dt>Password</dt>
        <dd>{TEST_LOGIN.password}</dd>
      </dl>
      {Object.entries(listActionGroups(preview, linkStatus)).map(([title, actions]) => (
        <section key={title}>
          <h2>{title}</h2>
          <div className="actions">
            {actions.map(({ label, run, result, isActive }) => (
              <button
                key={label}
                aria-pressed={isActive}
                onClick={() => {
                  run();
                  setLastResult(result);
                }}
              >
                {label}
              </button>
            ))}
          </div>
        </section>
      ))}
      <output>{lastResult}</output>
    </>
  );
}
