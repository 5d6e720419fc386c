import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type AddressProposal, proposeAddress } from '@services/profiles/proposeAddress';
import { servicesAtom } from '@state/services';

import type { DoorRequest } from './doorAtoms';

interface AddressSearch {
  /** Null while the search is running. */
  proposal: AddressProposal | null;
  /** Resolves with the proposed address when the search ends. Empty if it has none. */
  waitForAddress: () => Promise<string>;
}

export function getProposedAddress(proposal: AddressProposal | null): string {
  return proposal && 'address' in proposal ? proposal.address : '';
}

/** Searches once for each selected profile. Unmounting aborts the probes. */
export function useAddressProposal(request: DoorRequest): AddressSearch {
  const { discovery } = useAtomValue(servicesAtom);
  const profileId = request.profile.id;
  const [result, setResult] = useState<{ profileId: string; proposal: AddressProposal }>();
  const searchRef = useRef<Promise<AddressProposal> | null>(null);
  const startSearch = useEffectEvent((signal: AbortSignal) =>
    proposeAddress(discovery, request, signal),
  );

  useEffect(() => {
    const abortController = new AbortController();
    searchRef.current = startSearch(abortController.signal);
    void searchRef.current.then((proposal) => {
      if (!abortController.signal.aborted) {
        setResult({ profileId, proposal });
      }
    });
    return () => abortController.abort();
  }, [profileId]);

  return {
    proposal: result?.profileId === profileId ? result.proposal : null,
    waitForAddress: async () => getProposedAddress(await searchRef.current),
  };
}
