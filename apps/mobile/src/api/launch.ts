import { SECOND_MS } from '@naira/rules';
import { queryClient, refreshEverything } from './query-client';

const LONGEST_WAIT_MS = 2 * SECOND_MS;

let held: { until: Promise<void>; release: () => void } | undefined;

/** What is read before live events flow must be read again once they do. With a cache to draw from, reads wait instead. */
export function holdReads(): void {
  const timer = setTimeout(releaseReads, LONGEST_WAIT_MS);
  let resolve: () => void;
  held = {
    until: new Promise((done) => (resolve = done)),
    release: () => {
      clearTimeout(timer);
      resolve();
    },
  };
}

function releaseReads(): void {
  held?.release();
  held = undefined;
}

export async function whenReadsMayStart(): Promise<void> {
  await held?.until;
}

/** Reads whatever may have changed while no live events came. */
export function catchUp(): void {
  void (held ? queryClient.invalidateQueries({}, { cancelRefetch: false }) : refreshEverything());
  releaseReads();
}
