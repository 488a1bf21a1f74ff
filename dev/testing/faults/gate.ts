import { EventEmitter, once } from 'node:events';

/** Holds the server at a known point of its work, so that a fault strikes exactly there. */
export interface Gate {
  /** For the stand-in to await before it answers. */
  pass(): Promise<void>;
  reached: Promise<unknown>;
  open(): void;
}

/** Holds the pass with this number, and lets all others through. */
export function gateAt(heldPass: number): Gate {
  const events = new EventEmitter();
  const opened = once(events, 'opened');
  let passes = 0;
  return {
    async pass() {
      passes += 1;
      if (passes === heldPass) {
        events.emit('reached');
        await opened;
      }
    },
    reached: once(events, 'reached'),
    open: () => events.emit('opened'),
  };
}
