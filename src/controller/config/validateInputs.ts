import { parseField } from './fieldParsers';
import { listApplicableFields } from './fields';
import type { ConfigError, FieldError } from './issues';
import type { ConfigField, ConfigInputs } from './types';
import {
  findSubnetBoundaryError,
  normalizeIpv4,
  parseIpv4,
  parseIpv4WithPrefix,
  parsePrefix,
} from '../network/ipv4Input';
import { formatSubnet, isInSubnet, type Subnet } from '../network/subnet';

function findGatewayError(gateway: string, subnet: Subnet): FieldError | null {
  return isInSubnet(gateway, subnet)
    ? findSubnetBoundaryError(gateway, subnet)
    : { code: 'gatewayOutsideSubnet', params: { subnet: formatSubnet(subnet) } };
}

/** Checks each valid address of a static config against its subnet, if that is valid too. */
function findSubnetErrors(inputs: ConfigInputs): ConfigError[] {
  const address = parseIpv4WithPrefix(inputs['network.ip']).value;
  const prefix = address?.prefix ?? parsePrefix(inputs['network.prefix']).value;
  if (address === undefined || prefix === undefined) {
    return [];
  }
  const subnet = { ip: address.ip, prefix };
  const gateway = parseIpv4(inputs['network.gateway']).value;
  const errors: ConfigError[] = [];

  function addError(
    location: { field: ConfigField; index?: number },
    error: FieldError | null,
  ): void {
    if (error !== null) {
      errors.push({ ...error, ...location, severity: 'error' });
    }
  }

  function findBoundaryError(input: string): FieldError | null {
    return findSubnetBoundaryError(normalizeIpv4(input), subnet);
  }

  addError(
    { field: 'network.ip' },
    subnet.ip === gateway ? { code: 'addressIsGateway' } : findBoundaryError(subnet.ip),
  );
  if (gateway !== undefined) {
    addError({ field: 'network.gateway' }, findGatewayError(gateway, subnet));
  }
  addError({ field: 'server.host' }, findBoundaryError(inputs['server.host']));
  for (const field of ['network.dns', 'time.ntpServers'] as const) {
    inputs[field].forEach((entry, index) => addError({ field, index }, findBoundaryError(entry)));
  }
  return errors;
}

/** Every error in `inputs`, in display order. Needs no active config. */
export function validateInputs(inputs: ConfigInputs): ConfigError[] {
  const mode = inputs['network.mode'];
  const subnetErrors = mode === 'static' ? findSubnetErrors(inputs) : [];
  const errors = listApplicableFields(mode).flatMap((field) => [
    ...(parseField(field, inputs[field]).error ?? []),
    ...subnetErrors.filter((error) => error.field === field),
  ]);
  if (inputs['security.newPassword'] !== inputs['security.passwordConfirmation']) {
    errors.push({
      field: 'security.passwordConfirmation',
      severity: 'error',
      code: 'passwordMismatch',
    });
  }
  return errors;
}
