import { MEGABYTE } from '@naira/rules';

const MOST_BYTES = 128 * MEGABYTE;
const MOST_BYTES_OF_ONE_SENDER = 48 * MEGABYTE;

/** Kept for the process, whose memory it guards. */
const held = { bytes: 0, bySender: new Map<string, number>() };

export interface UploadMemory {
  /** Answers false, and holds nothing from then on, once there is no room. */
  grow(bytes: number): boolean;
  release(): void;
}

/** Counts bytes as they arrive, so that a sender who promises much and sends little holds little. */
export function reserveForUpload(sender: string): UploadMemory {
  let ownBytes = 0;
  let isReleased = false;

  function add(bytes: number): number {
    const sendersBytes = (held.bySender.get(sender) ?? 0) + bytes;
    if (sendersBytes > 0) held.bySender.set(sender, sendersBytes);
    else held.bySender.delete(sender);
    held.bytes += bytes;
    ownBytes += bytes;
    return sendersBytes;
  }

  function release(): void {
    isReleased = true;
    add(-ownBytes);
  }

  return {
    release,
    grow(bytes) {
      if (!isReleased && (add(bytes) > MOST_BYTES_OF_ONE_SENDER || held.bytes > MOST_BYTES)) release();
      return !isReleased;
    },
  };
}
