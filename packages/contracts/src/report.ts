import { z } from 'zod';

export const reportReasonSchema = z.enum(['offensive', 'sexual', 'harmful', 'inaccurate', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** The body of `POST /reports`: a reason, with no content and no identity. */
export const reportRequestSchema = z.strictObject({ reason: reportReasonSchema });
export type ReportRequest = z.infer<typeof reportRequestSchema>;
