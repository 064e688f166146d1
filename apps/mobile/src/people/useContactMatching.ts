import { contactEndpoints, limits, MINUTE_MS } from '@hereabouts/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { readInternational } from '../auth/countries';
import { useMe } from '../auth/me';
import { useServices } from '../core/services/services';
import { hashAddressBook } from './addressBook';
import { PEOPLE_KEY } from './directory';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

type MatchOutcome = { kind: 'denied' } | { kind: 'matched'; count: number };

interface ContactMatching {
  matching: UseMutationResult<MatchOutcome, Error, void>;
  /** From 0 to 1. */
  progress: number;
}

/** Adds the members in the phone's address book to my contacts. Only hashes leave the phone. */
export function useContactMatching(): ContactMatching {
  const { api, clock, device, queryClient } = useServices();
  const { phone } = useMe();
  const [progress, setProgress] = useState(0);

  function letScreenDraw(share: number): Promise<void> {
    setProgress(share);
    return new Promise(resolve => clock.after(0, resolve));
  }

  async function match(): Promise<MatchOutcome> {
    setProgress(0);
    const book = await device.contacts.readNumbers();
    if (book.kind === 'denied') return book;
    const home = readInternational(phone)?.country;
    const unsent = await hashAddressBook(book.numbers, home, letScreenDraw);
    let count = 0;
    while (unsent.length > 0) {
      const body = { hashes: unsent.splice(0, limits.contacts.hashesPerRequest) };
      const found = await api.call(
        contactEndpoints.match,
        { body },
        { timeoutMs: UPLOAD_TIMEOUT_MS }
      );
      count += found.items.length;
    }
    return { kind: 'matched', count };
  }

  const matching = useMutation({
    mutationFn: match,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: PEOPLE_KEY }),
  });
  return { matching, progress };
}
