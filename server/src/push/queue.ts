import type { FastifyBaseLogger } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import PgBoss from 'pg-boss';

import type { PushMessage } from '@/contract/push';

import { deliverBatch, type PushBatch } from './delivery';
import { listDeviceIdBatches } from './deviceRepository';
import type { PushSender } from './sender';
import type { Database, Queryable } from '../db/database';
import { acquireLock } from '../db/locks';

const QUEUE_NAME = 'push';
const CONCURRENT_JOB_COUNT = 4;
const POLLING_INTERVAL_MS = 500;
// The delay doubles from 2 s, so the last retry comes 2 to 5 hours after the first attempt.
const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 2, retryBackoff: true };
// The job of a crashed instance is retried after this time. It exceeds the sender's timeout.
const JOB_EXPIRATION_SECONDS = 180;

export interface PushQueue {
  /** Adds a job per batch of opted-in devices. The jobs exist only if `transaction` commits. */
  enqueue(transaction: Queryable, message: Required<PushMessage>): Promise<void>;
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

function createBossAdapter(queryable: Queryable): PgBoss.Db {
  return { executeSql: async (sql, values) => ({ rows: await queryable.query(sql, values) }) };
}

export async function startPushQueue(
  database: Database,
  sender: PushSender,
  logger: FastifyBaseLogger,
): Promise<PushQueue> {
  const boss = new PgBoss({ db: createBossAdapter(database), schedule: false });
  boss.on('error', (error) => logger.error({ err: error }, 'Push queue maintenance failed'));
  await database.runTransaction(async (transaction) => {
    await acquireLock(transaction, 'migration');
    await boss.start();
    await boss.createQueue(QUEUE_NAME);
  });

  async function insertJobs(
    transaction: Queryable,
    batches: PushBatch[],
    delaySeconds: number,
  ): Promise<void> {
    const jobs = batches.map((data) => ({
      name: QUEUE_NAME,
      data,
      startAfter: `${delaySeconds} seconds`,
      expireInSeconds: JOB_EXPIRATION_SECONDS,
      ...RETRY_OPTIONS,
    }));
    await boss.insert(jobs, { db: createBossAdapter(transaction) });
  }

  async function processJob({ id, data: batch }: PgBoss.Job<PushBatch>): Promise<void> {
    const failedDeviceIds = await deliverBatch({ database, sender, logger }, batch);
    if (failedDeviceIds.length === batch.deviceIds.length) {
      throw new Error(`Delivery failed for all ${failedDeviceIds.length} devices of the batch`);
    }
    // Retrying the whole job would repeat the message on the devices that received it.
    await database.runTransaction(async (transaction) => {
      await boss.complete(QUEUE_NAME, id, {}, { db: createBossAdapter(transaction) });
      if (failedDeviceIds.length > 0) {
        const remainder = { ...batch, deviceIds: failedDeviceIds };
        await insertJobs(transaction, [remainder], RETRY_OPTIONS.retryDelay);
      }
    });
  }

  async function failJob(jobId: string, error: Error): Promise<void> {
    logger.warn({ err: error, jobId }, 'Push job failed');
    await boss.fail(QUEUE_NAME, jobId, error).catch((failError: unknown) => {
      logger.error({ err: failError, jobId }, 'Push job stays active until it expires');
    });
  }

  // `boss.work` sleeps between full batches, and leaves a rejection unhandled when PostgreSQL is
  // unavailable at completion. `boss.fetch` resolves to no jobs in that case.
  let isStopping = false;
  async function runWorker(): Promise<void> {
    while (!isStopping) {
      const jobs = await boss.fetch<PushBatch>(QUEUE_NAME, { batchSize: CONCURRENT_JOB_COUNT });
      await Promise.all(
        jobs.map((job) => processJob(job).catch((error: Error) => failJob(job.id, error))),
      );
      if (jobs.length === 0) await setTimeout(POLLING_INTERVAL_MS);
    }
  }
  const workerCompletion = runWorker();

  return {
    async enqueue(transaction, message) {
      const idBatches = await listDeviceIdBatches(transaction, message.type);
      const batches = idBatches.map((deviceIds) => ({ message, deviceIds }));
      await insertJobs(transaction, batches, 0);
    },
    async stop() {
      isStopping = true;
      await workerCompletion;
      await boss.stop({ graceful: false });
    },
  };
}
