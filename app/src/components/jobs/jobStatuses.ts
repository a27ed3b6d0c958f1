import type { JobStatus } from '@soleboard/core/records/jobs/job';
import type { Status } from '../common';

export const jobStatuses: Record<JobStatus, Status> = {
  enquiry: { label: 'Enquiry', tone: 'neutral', icon: 'message-outline' },
  quoted: { label: 'Quoted', tone: 'warning', icon: 'file-send-outline' },
  booked: { label: 'Booked', tone: 'info', icon: 'calendar-check-outline' },
  live: { label: 'Live', tone: 'good', icon: 'check-circle-outline' },
  struck: { label: 'Struck', tone: 'hire', icon: 'truck-check-outline' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'archive-outline' },
};
