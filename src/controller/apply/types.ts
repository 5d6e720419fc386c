import type { ConfigDraft, ConfigField, ControllerConfig, InputField } from '../config/types';
import type { Discovery } from '../discovery/types';
import type {
  ConnectionParameters,
  ControllerConnection,
  ControllerLink,
  RequestFailure,
} from '../session/types';
import type { Endpoint, Subscription } from '../transports';

export interface ApplyDependencies {
  controllerLink: ControllerLink;
  discovery: Discovery;
}

/** `endpoint` and `password` are those of the last successful login. */
export interface ApplySession extends ConnectionParameters {
  /** Null when no connection is open. */
  connection: ControllerConnection | null;
  /** The config last read from the controller. */
  activeConfig: ControllerConfig;
}

/** Holds no password: `targetConfig.security.newPassword` is null. */
export interface PlannedWrite {
  previousConfig: ControllerConfig;
  targetConfig: ControllerConfig;
  hasNewPassword: boolean;
}

export interface ApplyRequest {
  /** `activeConfig` is the config that Review compared the draft with. The run takes `connection`. */
  session: ApplySession;
  draft: ConfigDraft;
  /** The warnings of `parseConfigDraft` that the user confirmed. */
  confirmedWarnings: readonly { field: InputField; code: string }[];
  /** True when an earlier run on this controller is not verified, so its config may be stored. */
  hasUnverifiedRun: boolean;
  /** Awaited at the end of each Validate that leads to a write. If it rejects, nothing is written. */
  onBeforeWrite: (plannedWrite: PlannedWrite) => Promise<void>;
}

/** `disableSsh` is the whole second run: write, activate and read back. */
export type ApplyStepName =
  'validate' | 'write' | 'activate' | 'reconnect' | 'verify' | 'disableSsh';

export interface ApplyStep {
  name: ApplyStepName;
  /** `unconfirmed`: the step ended without an answer from the controller. */
  status: 'pending' | 'running' | 'ok' | 'unconfirmed' | 'failed';
  startedAtMs: number | null;
  endedAtMs: number | null;
}

/** Both subnets are in CIDR notation. `phoneSubnet` is null while the phone has no wired address. */
export interface ReplugHint {
  controllerSubnet: string;
  phoneSubnet: string | null;
}

export interface ReconnectProgress {
  /** The addresses being polled, the expected one first. */
  awaitedHosts: readonly string[];
  /** True after a switch to DHCP: the new address is unknown until discovery finds the MAC. */
  isAddressUnknown: boolean;
  /** Set while the phone is outside the controller's new subnet. */
  replugHint: ReplugHint | null;
  /** The awaited addresses at which a device with another MAC or host key answers. */
  otherDeviceHosts: readonly string[];
}

export type ApplyFailureCode =
  | RequestFailure
  /** Validate: no connection was open, and the controller did not answer a reconnect. */
  | 'unreachable'
  /** Validate: no connection was open, and the controller rejected three logins. */
  | 'passwordRejected'
  /** Validate: the new address is the phone's own, or another device has it. */
  | 'addressInUse'
  /** Validate: a VPN blocks the probe of the new address, and would block the reconnect. */
  | 'blockedByVpn'
  /** Validate: `onBeforeWrite` rejected. */
  | 'recordFailed'
  /** Activate: the controller refused the config. */
  | 'rejected'
  /** Verify: the active config differs from the target in `differingFields`. */
  | 'mismatch'
  /** A defect in this app. */
  | 'internalError';

export type ControllerState =
  /** The old config is active, and stays so after a restart. */
  | 'unchanged'
  /** This run changed nothing. An earlier run's config may be stored, and a restart loads it. */
  | 'earlierRunUnverified'
  /** The old config was active when last read. The new one may be stored, and a restart loads it. */
  | 'mayApplyAtRestart'
  /** The controller activated only some of the new settings. A restart may activate the rest. */
  | 'partlyApplied';

/** What a later login must allow for. */
export interface AccessUncertainty {
  /** The addresses at which the controller is or may be, the likeliest first. */
  possibleHosts: readonly string[];
  /** True when it may also be at an address from DHCP that the app has not seen. */
  isAddressUnknown: boolean;
  /** Which password the controller has. With `either`, it may have the new one now or at restart. */
  passwordState: 'old' | 'new' | 'either';
}

export interface VerifiedOutcome {
  status: 'verified';
  activeConfig: ControllerConfig;
  endpoint: Endpoint;
  verifiedAtMs: number;
  /**
   * `on`: the run did not turn SSH off. `stillOn`: it tried and failed. `unconfirmed`: it tried and
   * could not read the result back, so SSH may be off now or after a restart.
   */
  sshState: 'on' | 'off' | 'stillOn' | 'unconfirmed';
}

/** This attempt wrote nothing. Show Review again, with the draft on top of `activeConfig`. */
export interface ReturnedToReviewOutcome {
  status: 'returnedToReview';
  activeConfig: ControllerConfig;
  /** Edited fields that changed on the controller. Empty when the cause is a new error or warning. */
  conflictingFields: readonly ConfigField[];
}

export interface FailedOutcome extends AccessUncertainty {
  status: 'failed';
  step: ApplyStepName;
  code: ApplyFailureCode;
  /** The controller's own text for `rejected`. Null if it gave none or the run carries a password. */
  reason: string | null;
  /** Empty unless `code` is `mismatch`. */
  differingFields: readonly ConfigField[];
  controllerState: ControllerState;
}

export type NotVerifiedReason =
  | 'timeout'
  /** The user stopped waiting. */
  | 'stopped'
  /** The controller rejected three logins. */
  | 'passwordRejected'
  /** The controller is in DHCP mode and has no lease. */
  | 'noLease';

/** The new config is stored. It may be active already, or become so at the next restart. */
export interface NotVerifiedOutcome extends AccessUncertainty {
  status: 'notVerified';
  reason: NotVerifiedReason;
  /** The addresses at which a device with another MAC or host key answered. */
  otherDeviceHosts: readonly string[];
}

export type ApplyOutcome =
  VerifiedOutcome | ReturnedToReviewOutcome | FailedOutcome | NotVerifiedOutcome;

/** Immutable, and free of passwords. */
export interface ApplySnapshot {
  /** In order, each name at most once. `reconnect` is inserted when a lost connection requires it. */
  steps: readonly ApplyStep[];
  /** Set while the run waits for the controller: in Reconnect, or in a Validate with no connection. */
  reconnect: ReconnectProgress | null;
  /** Null until an attempt ends, and again during a retry. */
  outcome: ApplyOutcome | null;
}

/**
 * Owns the session's connection, and each one that it opens, until `releaseSession` or `dispose`.
 * Stop the connection monitor first: a run closes connections on purpose. No method rejects.
 */
export interface ApplyRun {
  getSnapshot(): ApplySnapshot;
  addSnapshotListener(listener: () => void): Subscription;
  /** A second call starts nothing and returns the promise of the latest attempt. */
  start(): Promise<ApplyOutcome>;
  /**
   * Reads the controller's state first, reconnecting if it must. After `failed` it writes what is
   * still missing; after `notVerified` ("Check again") it only verifies; after `verified` with SSH
   * `stillOn` or `unconfirmed` it repeats the second run. At any other time it acts like `start`.
   */
  retry(): Promise<ApplyOutcome>;
  /** Ends the wait that `snapshot.reconnect` describes. Does nothing while that is null. */
  stopWaiting(): void;
  /** The current session. The run keeps its connection; closing it only makes a retry reconnect. */
  getSession(): ApplySession;
  /** Ends the run and gives the connection to the caller. During an attempt it is closed instead. */
  releaseSession(): ApplySession;
  /** Ends the run with all its sockets, timers and listeners. A released connection stays open. */
  dispose(): void;
}
