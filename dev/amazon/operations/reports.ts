import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { z } from 'zod';
import type { Call, Handler } from '../call.ts';
import { found, iso } from '../world.ts';
import { REPORT_FILES } from './reportFiles.ts';

export interface ReportOutcome {
  status: 'DONE' | 'CANCELLED' | 'FATAL';
  text: string;
  charset: string;
}

/** Lets a test change how a report of one type turns out. */
export type ReportTwist = (text: string) => Partial<ReportOutcome>;

export interface Reports {
  twists: Map<string, ReportTwist>;
  handlers: Record<'createReport' | 'getReport' | 'getReportDocument', Handler>;
  download(id: string): { contentType: string; bytes: Buffer };
}

const bodySchema = z.object({
  reportType: z.string(),
  dataStartTime: z.iso.datetime(),
  dataEndTime: z.iso.datetime(),
});

export function createReports(): Reports {
  const twists = new Map<string, ReportTwist>();
  const reports = new Map<
    string,
    ReportOutcome & { type: string; polls: number }
  >();

  function createReport(call: Call): unknown {
    const {
      reportType: type,
      dataStartTime,
      dataEndTime,
    } = bodySchema.parse(call.body);
    const text = found(REPORT_FILES[type], `report type ${type}`)(call, {
      from: Date.parse(dataStartTime),
      to: Date.parse(dataEndTime),
    });
    const reportId = randomUUID();
    reports.set(reportId, {
      type,
      polls: 0,
      status: 'DONE',
      text,
      charset: 'Cp1252',
      ...twists.get(type)?.(text),
    });
    return { reportId };
  }

  function getReport({ id, now }: Call): unknown {
    const report = found(reports.get(id), `report ${id}`);
    report.polls += 1;
    const processingStatus = report.polls > 1 ? report.status : 'IN_PROGRESS';
    const reportDocumentId = processingStatus === 'DONE' ? id : undefined;
    return {
      reportId: id,
      reportType: report.type,
      createdTime: iso(now),
      processingStatus,
      reportDocumentId,
    };
  }

  function getReportDocument({ id, origin }: Call): unknown {
    return {
      reportDocumentId: id,
      url: `${origin}/downloads/${id}`,
      compressionAlgorithm: 'GZIP',
    };
  }

  return {
    twists,
    handlers: { createReport, getReport, getReportDocument },
    download(id) {
      const { text, charset } = found(reports.get(id), `report ${id}`);
      reports.delete(id);
      return {
        contentType: `text/plain; charset=${charset}`,
        bytes: gzipSync(iconv.encode(text, charset)),
      };
    },
  };
}
