/** Commands hold only constants and one integer. User input travels in the uploaded file alone. */

const CONFIG_PATH = '/etc/doorctl/config.json';
export const TEMPORARY_CONFIG_PATH = `${CONFIG_PATH}.tmp`;

export const COMMANDS = {
  identify: 'doorctl identify',
  readConfig: 'doorctl read-config',
  readClock: 'doorctl read-clock',
  moveTemporaryFile: `mv -f ${TEMPORARY_CONFIG_PATH} ${CONFIG_PATH}`,
  removeTemporaryFile: `rm -f ${TEMPORARY_CONFIG_PATH}`,
  apply: 'doorctl apply',
} as const;

export function formatSetClockCommand(epochMs: number): string {
  return `doorctl set-clock ${Math.round(epochMs)}`;
}
