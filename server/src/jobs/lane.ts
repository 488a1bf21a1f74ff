import { EventEmitter } from 'node:events';
import {
  Logger,
  runTaskList,
  type TaskList,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context.ts';

const POLL_EVERY_MS = 5_000;

/** Unbatched, the queue ends the process when it cannot record a job's end. Batched, it ends only that lane's workers. */
const BATCHED = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

export interface RunningLane {
  /** Workers do not always get over a database error, so those that met one are replaced. */
  renewIfBroken(): void;
  stop(): Promise<void>;
}

export function startLane(
  { log, stopping }: Context,
  pool: pg.Pool,
  tasks: TaskList,
  concurrency: number,
): RunningLane {
  const logger = new Logger(
    () => (level, message) =>
      level === 'error' ? log.error(message) : log.debug(message),
  );
  const broken = new WeakSet<WorkerPool>();
  // Replaced workers still finish the routines that they have begun.
  const endings: Promise<void>[] = [];

  function startWorkers(): WorkerPool {
    const events: WorkerEvents = new EventEmitter();
    const options = {
      concurrency,
      logger,
      events,
      noHandleSignals: true,
      pollInterval: POLL_EVERY_MS,
      preset: { worker: BATCHED },
    };
    const workers = runTaskList(options, tasks, pool);
    events.on('pool:fatalError', () => broken.add(workers));
    events.on('worker:getJob:error', () => broken.add(workers));
    endings.push(
      workers.promise.catch(err =>
        log.warn({ err }, 'Workers ended after a database error'),
      ),
    );
    return workers;
  }

  let current = startWorkers();
  return {
    renewIfBroken() {
      if (broken.has(current) && !stopping.aborted) {
        current.gracefulShutdown();
        current = startWorkers();
      }
    },
    async stop() {
      current.gracefulShutdown();
      await Promise.all(endings);
    },
  };
}
