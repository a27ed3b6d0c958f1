import { defineRecordTable } from '../../database/recordTable';

export const bookings = defineRecordTable('bookings');
