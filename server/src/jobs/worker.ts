import { groupBy } from 'es-toolkit';
import { Logger, run, type Task } from 'graphile-worker';
import type pg from 'pg';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Lane, Routine } from './routine.ts';
import { runRoutine } from './runRoutine.ts';
import { enrolSellers, sweep } from './schedule.ts';

const SWEEP_EVERY_MS = 5_000;

/** Slow routines mostly wait for Amazon; history and documents are bounded by memory. */
const WORKERS: [Lane, number][] = [
  ['quick', 8],
  ['slow', 24],
  ['history', 4],
  ['documents', 1],
];

const payloadSchema = z.object({ sellerId: z.uuid() });

function taskFor(
  context: Context,
  routine: Routine,
  routines: Routine[],
): Task {
  const followers = routines
    .filter(other => other.follows?.includes(routine.name))
    .map(other => other.name);
  return payload =>
    runRoutine(
      context,
      payloadSchema.parse(payload).sellerId,
      routine,
      followers,
    );
}

/** Starts running routines as they fall due. Returns the function that stops it. */
export async function startWorker(
  context: Context,
  pool: pg.Pool,
  routines: Routine[],
): Promise<() => Promise<void>> {
  const { db, log } = context;
  await enrolSellers(
    db,
    routines.map(routine => routine.name),
  );

  const logger = new Logger(
    () => (level, message) =>
      level === 'error' ? log.error(message) : log.debug(message),
  );
  const lanes = groupBy(routines, routine => routine.lane);
  const runners = await Promise.all(
    WORKERS.map(([lane, concurrency]) =>
      run({
        pgPool: pool,
        concurrency,
        logger,
        noHandleSignals: true,
        pollInterval: SWEEP_EVERY_MS,
        parsedCronItems: [],
        taskList: Object.fromEntries(
          lanes[lane].map(routine => [
            routine.name,
            taskFor(context, routine, routines),
          ]),
        ),
      }),
    ),
  );

  await sweep(context);
  const sweeping = setInterval(() => {
    sweep(context).catch(err => log.warn({ err }, 'Could not sweep'));
  }, SWEEP_EVERY_MS);

  return async () => {
    clearInterval(sweeping);
    await Promise.all(runners.map(runner => runner.stop()));
  };
}
