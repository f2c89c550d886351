import { t } from 'i18next';
import { useList, useRead } from '../../api';

const topics = ['classes'];

export const useClasses = from => useList('/classes', { params: { from }, topics });
export const useClass = classId => useRead(`/classes/${classId}`, { topics });
export const useAttendees = classId => useList(`/classes/${classId}/bookings`, { topics });
export const useMyBookings = () => useList('/me/bookings', { params: { upcoming: true }, topics });

export const getBookingRecord = classId => `booking:${classId}`;
export const getClassRecord = classId => `class:${classId}`;

export const createBooking = fitnessClass => ({
  method: 'POST',
  url: '/bookings',
  data: { classId: fitnessClass.id },
  record: getBookingRecord(fitnessClass.id),
  label: t('fitness.writes.book', { title: fitnessClass.title }),
});

export const cancelBooking = ({ id, classId, title }) => ({
  method: 'DELETE',
  url: `/bookings/${id}`,
  record: getBookingRecord(classId),
  label: t('fitness.writes.cancelBooking', { title }),
});

export const createClass = data => ({
  method: 'POST',
  url: '/classes',
  data,
  record: `newClass:${data.title}`,
  label: t('fitness.writes.create', { title: data.title }),
});

const createClassWrite = (method, path, labelKey) => (fitnessClass, data) => ({
  method,
  url: `/classes/${fitnessClass.id}${path}`,
  data,
  record: getClassRecord(fitnessClass.id),
  label: t(labelKey, { title: fitnessClass.title }),
});

export const updateClass = createClassWrite('PATCH', '', 'fitness.writes.update');
export const cancelClass = createClassWrite('POST', '/cancel', 'fitness.writes.cancel');
export const restoreClass = createClassWrite('POST', '/restore', 'fitness.writes.restore');
