/** Turns a table of code → params into a discriminated union of `{ code, params }`. */
export type CodeWithParams<ParamsByCode> = {
  [Code in keyof ParamsByCode]: ParamsByCode[Code] extends undefined
    ? { code: Code; params?: undefined }
    : { code: Code; params: ParamsByCode[Code] };
}[keyof ParamsByCode];

export type InputError = CodeWithParams<{
  required: undefined;
  invalidAddress: undefined;
  /** 0.0.0.0/8 or 240.0.0.0/4. */
  reservedAddress: undefined;
  loopbackAddress: undefined;
  multicastAddress: undefined;
  networkAddress: undefined;
  broadcastAddress: undefined;
  invalidPrefix: undefined;
  /** A dotted mask whose one-bits have a gap, such as 255.0.255.0. */
  nonContiguousMask: undefined;
  invalidPort: undefined;
  /** A scheme, username, port or path accompanies the host. */
  hostOnly: undefined;
  containsSpace: undefined;
  invalidCharacter: { character: string };
  /** A label starts or ends with a hyphen. */
  misplacedHyphen: undefined;
  /** The name starts with a dot, or has two in a row. */
  misplacedDot: undefined;
  /** A resolver would read the hostname as an IPv4 address. */
  numericHostname: undefined;
  hostnameTooLong: { maxLength: number };
}>;

export type ParseResult<Value, Failure = InputError> =
  | { isValid: true; value: Value; error?: undefined }
  | { isValid: false; value?: undefined; error: Failure };

export function acceptInput<Value>(value: Value): ParseResult<Value, never> {
  return { isValid: true, value };
}

export function rejectInput<const Failure>(error: Failure): ParseResult<never, Failure> {
  return { isValid: false, error };
}
